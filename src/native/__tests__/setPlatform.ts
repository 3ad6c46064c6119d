import { Platform } from 'react-native';

beforeEach(() => {
  setPlatform('ios');
});

export function setPlatform(os) {
  Platform.OS = os;
}
