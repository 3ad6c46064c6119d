import { formatLocalTime, toLocalTime } from '@foilio/domain/time/localTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { Chip } from '../../ui/components/Chip';
import { MenuRow } from '../../ui/components/MenuRow';
import { Field } from '../../ui/forms/Field';
import { Sheet } from '../../ui/overlays/Sheet';
import { NotificationPermissionExplainer } from '../notifications/NotificationPermissionExplainer';
import { useNotificationAccess } from '../notifications/useNotificationAccess';
import { useUpdateStylist } from './useUpdateStylist';

export function BirthdayReminderRow() {
  const { t } = useTranslation();
  const { birthdayReminderHour, uses24HourClock } = useStylist();
  const updateStylist = useUpdateStylist();
  const { permission = 'granted' } = useNotificationAccess();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('account.settings.birthdayReminder');
  const formatHour = (hour: number) => formatLocalTime(toLocalTime(hour * 60), uses24HourClock);

  function chooseHour(hour: number): void {
    updateStylist.mutate({ birthdayReminderHour: hour }, { onSuccess: () => setIsOpen(false) });
  }

  return (
    <>
      <MenuRow
        icon="cake-variant-outline"
        title={title}
        subtitle={
          permission === 'granted'
            ? formatHour(birthdayReminderHour)
            : t('clients.notifications.off')
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <NotificationPermissionExplainer purpose="birthdays" />
        <Field label={t('account.settings.birthdayReminderHour')}>
          <View role="radiogroup" aria-label={title} style={styles.grid}>
            {Array.from({ length: 24 }, (_, hour) => (
              <View key={hour} style={styles.cell}>
                <Chip
                  role="radio"
                  label={formatHour(hour)}
                  isSelected={hour === birthdayReminderHour}
                  onPress={() => chooseHour(hour)}
                />
              </View>
            ))}
          </View>
        </Field>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { minWidth: '33.33%', flexGrow: 1, paddingHorizontal: 3 },
});
