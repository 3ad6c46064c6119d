import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';
import { addFile } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://drive/7', name: 'My clients.csv', size: null }]),
}));

test('returns a local copy with its measured size and the original name', async () => {
  addFile('/app/Caches/1/document', 'Name\nMia');
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/Caches/1/document' },
  ]);
  expect(await documentPicker.pickDocument()).toEqual({
    uri: 'file:///app/Caches/1/document',
    name: 'My clients.csv',
    sizeBytes: 8,
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Provider is offline' }]);
  await expect(documentPicker.pickDocument()).rejects.toThrow('Provider is offline');
});
