import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../core/device/communication.types';

export const clipboard: Clipboard = {
  copyText: async text => SystemClipboard.setString(text),
};
