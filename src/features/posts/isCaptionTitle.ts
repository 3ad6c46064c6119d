const MAX_TITLE_LENGTH = 60;

/** A short caption is set as a title, and a longer one as body text. */
export function isCaptionTitle(caption: string): boolean {
  return caption.length <= MAX_TITLE_LENGTH;
}
