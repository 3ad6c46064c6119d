import { getAccountDirectory } from '../../core/session/accountStorage';

export type PhotoSize = 'thumbnail' | 'full';

export function getPhotoDirectory(stylistId: string): string {
  return `${getAccountDirectory(stylistId)}/photos`;
}

export function getPhotoPath(stylistId: string, photoId: string, size: PhotoSize = 'full'): string {
  const extension = size === 'thumbnail' ? 'thumbnail.jpg' : 'jpg';
  return `${getPhotoDirectory(stylistId)}/${photoId}.${extension}`;
}

export function parsePhotoId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
