export type UpsellReason =
  'formulaLimit' | 'postLimit' | 'lookbook' | 'statement' | 'studio' | 'settings';

export type SettingsRoutes = {
  Settings: undefined;
  BusinessProfile: undefined;
  Theme: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
  /** Goes back after an upgrade, so the screen below continues with its draft. */
  Upsell: { reason: UpsellReason };
};
