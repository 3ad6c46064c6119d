import { useWindowDimensions } from 'react-native';
import { spacing } from '../tokens';

const TABLET_WIDTH = 768;
const MAX_CONTENT_WIDTH = 820;

/** The horizontal padding of a screen. On a tablet it also centers the content. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  return width < TABLET_WIDTH ? spacing.lg : Math.max(spacing.xl, (width - MAX_CONTENT_WIDTH) / 2);
}
