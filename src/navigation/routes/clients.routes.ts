export type ClientRoutes = {
  ClientCard: { clientId: string };
  ClientEdit: { clientId?: string } | undefined;
  FormulaEdit: { clientId: string; formulaId?: string };
  /** `visitId` edits a visit, `appointmentId` checks one out, and no parameter logs a walk-in. */
  VisitLog: { visitId?: string; appointmentId?: string; clientId?: string } | undefined;
};
