export interface DeviceContact {
  id: string;
  name: string;
  /** As stored in the address book, with mobile numbers first. */
  phones: string[];
  emails: string[];
  /** `month` is 1–12. */
  birthday: { day: number; month: number; year: number | null } | null;
}

export interface Contacts {
  /** Requests permission when it is undetermined. */
  listContacts(): Promise<{ status: 'granted'; contacts: DeviceContact[] } | { status: 'denied' }>;
}

export interface PickedDocument {
  /** Readable with `FileStorage.readBytes`. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
