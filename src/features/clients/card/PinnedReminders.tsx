import type { PinnedReminder } from '@foilio/domain/entities/clientBook';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/components/Icon';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { Column } from '../../../ui/layout/Stacks';
import { createStyles } from '../../../ui/theme';
import { heights, radii, spacing } from '../../../ui/tokens';

interface PinnedRemindersProps {
  reminders: PinnedReminder[];
  onPressReminder: (reminder: PinnedReminder) => void;
}

export function PinnedReminders({ reminders, onPressReminder }: PinnedRemindersProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (reminders.length === 0) return null;
  return (
    <Column gap="xs">
      {reminders.map(reminder => (
        <Touchable
          key={reminder.id}
          accessibilityHint={t('clients.reminders.editTitle')}
          onPress={() => onPressReminder(reminder)}
          style={styles.reminder}
        >
          <Icon name="pin" size={20} color="accentText" />
          <Text style={styles.text}>{reminder.text}</Text>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  reminder: {
    minHeight: heights.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.button,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1 },
}));
