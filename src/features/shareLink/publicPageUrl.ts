/** A local value that is true once the stylist has shared or copied her link. */
export const HAS_SHARED_LINK_KEY = 'hasSharedLink';

export function getPublicPageUrl(serverUrl: string, handle: string): string {
  return `${serverUrl}/@${handle}`;
}

export function getPublicPostUrl(serverUrl: string, handle: string, postId: string): string {
  return `${getPublicPageUrl(serverUrl, handle)}/posts/${postId}`;
}

export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
