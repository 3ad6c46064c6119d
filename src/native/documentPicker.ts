import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../core/device/importSources.types';
import { hasErrorCode } from './hasErrorCode';
import { convertUriToPath } from './localFiles';

/** Android returns a `content://` URI, whose provider can omit the size or revoke access. */
async function copyIntoCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // There is no type filter, because providers label CSV and vCard files inconsistently.
      const [pickedFile] = await pick();
      const uri = await copyIntoCache(pickedFile.uri);
      const { size } = await stat(convertUriToPath(uri));
      return { uri, name: pickedFile.name ?? '', sizeBytes: size };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) return null;
      throw error;
    }
  },
};
