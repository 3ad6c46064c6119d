import { copyFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../core/device/communication.types';
import { convertPathToUri, convertUriToPath, prepareCachePath } from './localFiles';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  // The receiving app shows the name of the file on disk, so a copy with `fileName` is shared.
  async shareFile({ uri, fileName, mimeType }) {
    const sharedPath = await prepareCachePath('shared', fileName);
    await copyFile(convertUriToPath(uri), sharedPath);
    await Share.open({ url: convertPathToUri(sharedPath), type: mimeType, failOnCancel: false });
  },
};
