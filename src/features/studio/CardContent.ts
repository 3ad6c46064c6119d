import type { CardFormat } from './cardFormats';

/** What every layout draws. The URIs are local files. */
export interface CardContent {
  format: CardFormat;
  beforeUri: string | null;
  afterUri: string;
  /** The post's caption, or empty when it is too long to fit. */
  headline: string;
  /** Null draws the business's initials. */
  logoUri: string | null;
  showsLogo: boolean;
  showsHandle: boolean;
}
