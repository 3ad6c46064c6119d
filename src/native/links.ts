import { Linking } from 'react-native';
import type { Links } from '../core/device/communication.types';

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
