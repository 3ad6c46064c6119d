import { randomUUID } from 'node:crypto';
import { getDownloadRequest } from '../photoReference';

const SERVER_URL = 'https://foilio.test';

test('sends the token to the configured server, whatever origin the URL has', () => {
  const path = `/media/${randomUUID()}/${randomUUID()}.jpg`;
  expect(getDownloadRequest(SERVER_URL, 'token', `https://other.test${path}`).uri).toBe(
    SERVER_URL + path,
  );
});

test('builds no request for a URL that is not a media URL', () => {
  expect(getDownloadRequest(SERVER_URL, 'token', 'https://other.test/photo.jpg')).toBeNull();
});
