import type { Contacts, DocumentPicker } from '../../../src/core/device/importSources.types';
import type { PhotoPicker } from '../../../src/core/device/media.types';
import { settingsStore } from '../previewState';

const SAMPLE_PHOTO_URLS = import.meta.glob<string>('../../samplePhotos/*.jpg', {
  eager: true,
  query: '?url',
  import: 'default',
});

const SAMPLE_CONTACTS = [
  {
    name: 'Amelia Torres',
    phones: ['(312) 555-0401'],
    emails: ['amelia@example.com'],
    birthday: { day: 4, month: 6, year: 1992 },
  },
  { name: 'Ben Okoro', phones: ['+1 773 555 0402', '312 555 0403'], emails: [], birthday: null },
  {
    name: 'Chloé Martin',
    phones: ['312.555.0404'],
    emails: [],
    birthday: { day: 29, month: 2, year: null },
  },
  { name: 'Dentist', phones: ['312 555 0405'], emails: [], birthday: null },
  { name: 'Mom', phones: ['555-01'], emails: [], birthday: null },
];

function chooseFile(accept = ''): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** The library is the browser's file dialog. The camera returns the samples: a before, then its after. */
export function createPreviewPhotoPicker(): PhotoPicker {
  const cameraPaths = Object.keys(SAMPLE_PHOTO_URLS).sort().reverse();
  let shotCount = 0;
  return {
    async pickPhoto(source) {
      if (!settingsStore.getState().allowsPhotos) return { status: 'denied' };
      if (source === 'camera') {
        return {
          status: 'picked',
          uri: SAMPLE_PHOTO_URLS[cameraPaths[shotCount++ % cameraPaths.length] ?? ''] ?? '',
        };
      }
      const file = await chooseFile('image/*');
      return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
    },
  };
}

export const previewDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile();
    return file ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size } : null;
  },
};

export const previewContacts: Contacts = {
  listContacts: async () =>
    settingsStore.getState().allowsContacts
      ? {
          status: 'granted',
          contacts: SAMPLE_CONTACTS.map(contact => ({ ...contact, id: contact.name })),
        }
      : { status: 'denied' },
};
