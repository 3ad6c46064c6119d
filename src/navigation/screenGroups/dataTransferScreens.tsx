import { ClientImportScreen } from '../../screens/dataTransfer/ClientImportScreen';
import { DataExportScreen } from '../../screens/dataTransfer/DataExportScreen';
import { RootStack } from '../RootStack';

export const dataTransferScreens = (
  <>
    <RootStack.Screen name="ClientImport" getComponent={() => ClientImportScreen} />
    <RootStack.Screen name="DataExport" getComponent={() => DataExportScreen} />
  </>
);
