import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  isLast?: boolean;
  onPress: () => void;
}

/** A row of a `Card` with the `list` variant that leads to another screen or a dialog. */
export function MenuRow({ icon, isDestructive, isLast, ...rowProps }: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      titleColor={isDestructive ? 'danger' : 'text'}
      hasChevron
      hasDivider={!isLast}
    />
  );
}
