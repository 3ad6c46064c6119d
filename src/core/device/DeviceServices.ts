import { createContext, useContext } from 'react';
import type { Clipboard, Links, Notifier, Sharing, SmsComposer } from './communication.types';
import type { DeviceComponents } from './components.types';
import type { Billing, Biometrics, SocialSignIn } from './identity.types';
import type { Contacts, DocumentPicker } from './importSources.types';
import type { ImageProcessor, PdfRenderer, PhotoPicker, ViewCapture } from './media.types';
import type { FileStorage, KeyValueStorage, SqliteDriver } from './storage.types';
import type {
  AppLifecycle,
  BackgroundSync,
  Clock,
  Configuration,
  Connectivity,
  LocaleSettings,
} from './system.types';

/** Everything the app needs from the device. Each entry point passes its own implementation. */
export interface DeviceServices {
  sqlite: SqliteDriver;
  secureStorage: KeyValueStorage;
  preferences: KeyValueStorage;
  files: FileStorage;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  viewCapture: ViewCapture;
  pdfRenderer: PdfRenderer;
  sharing: Sharing;
  smsComposer: SmsComposer;
  clipboard: Clipboard;
  links: Links;
  notifier: Notifier;
  billing: Billing;
  biometrics: Biometrics;
  socialSignIn: SocialSignIn;
  contacts: Contacts;
  documentPicker: DocumentPicker;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  backgroundSync: BackgroundSync;
  clock: Clock;
  configuration: Configuration;
  components: DeviceComponents;
  createUuid(): string;
  getLocaleSettings(): LocaleSettings;
  hideSplashScreen(): Promise<void>;
}

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}
