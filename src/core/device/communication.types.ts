export interface SharedFile {
  uri: string;
  /** With the extension. */
  fileName: string;
  mimeType: string;
}

/** Both calls resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface SmsComposer {
  /** Resolves when the composer opens. The system never reports whether the text was sent. */
  openComposer(phone: string, body: string): Promise<'opened' | 'unavailable'>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Links {
  /** Rejects when no app handles the URL. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type NotificationTarget = { type: 'client'; clientId: string } | { type: 'bookingRequests' };

export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
  /** Asks for an exact alarm. Without that permission the notification can arrive late. */
  isExact?: boolean;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Always true on iOS. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** Replaces a notification with the same id. A `date` that is not in the future shows it now. */
  schedule(id: string, date: Date, content: NotificationContent): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPress(listener: (target: NotificationTarget) => void): () => void;
}
