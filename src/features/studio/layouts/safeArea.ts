import { toPoints, type CardFormat } from '../cardFormats';

const MARGIN_PX = 40;
/** Social apps draw their own controls over the top and bottom of a story. */
const STORY_MARGIN_PX = 220;

/** The padding that keeps labels and the brand clear of the card's edges. */
export function getSafePadding(format: CardFormat) {
  return {
    paddingHorizontal: toPoints(MARGIN_PX),
    paddingVertical: toPoints(format === 'story' ? STORY_MARGIN_PX : MARGIN_PX),
  };
}
