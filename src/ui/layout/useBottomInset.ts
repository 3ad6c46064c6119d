import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../tokens';

/**
 * The bottom padding for controls at the edge of the screen. The inset of iOS includes a margin
 * above the home indicator. Android's navigation bar fills its inset, so the margin is added.
 */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'android' ? bottom + spacing.sm : bottom;
}
