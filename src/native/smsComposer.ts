import { Linking, Platform } from 'react-native';
import type { SmsComposer } from '../core/device/communication.types';

export const smsComposer: SmsComposer = {
  // `canOpenURL` is not used: it returns false for a scheme that the native project does not declare.
  async openComposer(phone, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    try {
      await Linking.openURL(`sms:${phone}${separator}body=${encodeURIComponent(body)}`);
      return 'opened';
    } catch {
      return 'unavailable';
    }
  },
};
