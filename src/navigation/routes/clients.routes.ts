export type ClientRoutes = {
  ClientCard: { clientId: string };
  /** `searchText` prefills the name or phone of a new client. */
  ClientEdit: { clientId?: string; searchText?: string; focusesNotes?: boolean } | undefined;
  /** With `isDuplicate`, the formula of `formulaId` prefills a new one. */
  FormulaEdit: { clientId: string; formulaId?: string; isDuplicate?: boolean };
  /** `visitId` edits a visit, `appointmentId` checks one out, and no parameter logs a walk-in. */
  VisitLog: { visitId?: string; appointmentId?: string; clientId?: string } | undefined;
  VisitHistory: { clientId: string };
};
