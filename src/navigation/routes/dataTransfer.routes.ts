export type DataTransferRoutes = {
  ClientImport: undefined;
  DataExport: undefined;
};
