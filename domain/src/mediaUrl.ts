export interface MediaReference {
  stylistId: string;
  mediaId: string;
}

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const MEDIA_URL_PATTERN = new RegExp(
  `^(?:https?://[\\w.:\\[\\]-]+)?/media/(${UUID})/(${UUID})\\.jpg$`,
);

export function getMediaPath({ stylistId, mediaId }: MediaReference): string {
  return `/media/${stylistId}/${mediaId}.jpg`;
}

/** Ignores the origin, so stored URLs stay valid when the server's address changes. */
export function parseMediaUrl(url: string): MediaReference | null {
  const [, stylistId, mediaId] = MEDIA_URL_PATTERN.exec(url) ?? [];
  return stylistId && mediaId ? { stylistId, mediaId } : null;
}
