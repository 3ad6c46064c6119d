import { formatLocalTime, toLocalTime } from '@foilio/domain/time/localTime';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { MenuRow } from '../../ui/components/MenuRow';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { Sheet } from '../../ui/overlays/Sheet';
import { NotificationPermissionExplainer } from '../birthdays/NotificationPermissionExplainer';
import { useUpdateStylist } from './useUpdateStylist';

export function BirthdayReminderRow() {
  const { t } = useTranslation();
  const { birthdayReminderHour, uses24HourClock } = useStylist();
  const updateStylist = useUpdateStylist();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('account.settings.birthdayReminder');
  const formatHour = (hour: number) => formatLocalTime(toLocalTime(hour * 60), uses24HourClock);

  return (
    <>
      <MenuRow
        icon="cake-variant-outline"
        title={title}
        subtitle={formatHour(birthdayReminderHour)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <NotificationPermissionExplainer />
        <ChoiceField
          label={t('account.settings.birthdayReminderHour')}
          options={Array.from({ length: 24 }, (_, hour) => ({
            value: hour,
            label: formatHour(hour),
          }))}
          value={birthdayReminderHour}
          onChange={hour =>
            updateStylist.mutate(
              { birthdayReminderHour: hour },
              { onSuccess: () => setIsOpen(false) },
            )
          }
        />
      </Sheet>
    </>
  );
}
