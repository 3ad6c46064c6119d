import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { hide } from 'react-native-bootsplash';
import type { DeviceServices } from '../core/device/DeviceServices';
import type { Configuration } from '../core/device/system.types';
import { appLifecycle } from './appLifecycle';
import { createBackgroundSync } from './backgroundSync';
import { billing } from './billing';
import { biometrics } from './biometrics';
import { clipboard } from './clipboard';
import { readConfiguration } from './configuration';
import { createConnectivity } from './connectivity';
import { contacts } from './contacts';
import { DateTimePickerDialog } from './DateTimePickerDialog';
import { DateTimePickerSheet } from './DateTimePickerSheet';
import { DeviceImage } from './DeviceImage';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { imageProcessor } from './imageProcessor';
import { links } from './links';
import { getLocaleSettings } from './localeSettings';
import { createNotifier } from './notifier';
import { pdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { photoPicker } from './photoPicker';
import { preferences } from './preferences';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';
import { smsComposer } from './smsComposer';
import { socialSignIn } from './socialSignIn';
import { sqlite } from './sqlite';
import { viewCapture } from './viewCapture';

export function createNativeServices(
  configuration: Configuration = readConfiguration(),
): DeviceServices {
  return {
    sqlite,
    secureStorage: createSecureStorage(preferences),
    preferences,
    files,
    photoPicker,
    imageProcessor,
    viewCapture,
    pdfRenderer,
    sharing,
    smsComposer,
    clipboard,
    links,
    notifier: createNotifier(preferences),
    billing,
    biometrics,
    socialSignIn,
    contacts,
    documentPicker,
    connectivity: createConnectivity(),
    appLifecycle,
    backgroundSync: createBackgroundSync(),
    clock: { getNowMs: () => Date.now() },
    configuration,
    components: {
      Image: DeviceImage,
      DateTimePicker: Platform.OS === 'ios' ? DateTimePickerSheet : DateTimePickerDialog,
      // Metro inlines the require into the getter, so react-native-pdf loads on first use.
      get PdfView() {
        return PdfView;
      },
    },
    createUuid: () => randomUUID(),
    getLocaleSettings,
    hideSplashScreen: () => hide({ fade: true }),
  };
}
