import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, type ColorName } from '../theme';
import { heights, spacing } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  hasChevron,
  hasDivider = true,
}: ListRowProps) {
  const styles = useStyles();
  const style = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { flex: 1, gap: 2 },
}));
