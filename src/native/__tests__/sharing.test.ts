import Share from 'react-native-share';
import { sharing } from '../sharing';
import { addFile, storedFiles } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CARD = { uri: 'file:///app/tmp/a.png', fileName: 'Zoë #1.png', mimeType: 'image/png' };

test('shares text without treating a dismissal as an error', async () => {
  await sharing.shareText('Foils × 2');
  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Foils × 2', failOnCancel: false });
});

test('shares a copy with the requested name from the internal cache', async () => {
  addFile('/app/tmp/a.png');
  await sharing.shareFile(CARD);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///app/Caches/shared/Zo%C3%AB%20%231.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('replaces the copy of an earlier share with the same name', async () => {
  addFile('/app/tmp/a.png', 'new');
  addFile('/app/Caches/shared/Zoë #1.png', 'old');
  await sharing.shareFile(CARD);
  expect(String(storedFiles.get('/app/Caches/shared/Zoë #1.png'))).toBe('new');
});
