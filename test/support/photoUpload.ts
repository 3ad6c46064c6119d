import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#b5651d' } });
}

/** Sends `content`, or a small JPEG, to `POST /media`. */
export async function uploadPhoto(serverUrl: string, token: string, content?: Buffer | string) {
  const body = new FormData();
  body.append('file', new Blob([content ?? (await createImage().jpeg().toBuffer())]), 'photo.jpg');
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${serverUrl}/media`, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}
