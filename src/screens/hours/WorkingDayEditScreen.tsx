import {
  findTimeRangeError,
  listTimeRanges,
  listWeekdays,
} from '@foilio/domain/scheduling/workingHours';
import { isSameValue } from '@foilio/domain/sync/opPayload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { formatWeekday } from '../../features/hours/formatHours';
import { saveWorkingDays } from '../../features/hours/hours.repository';
import { TimeRangeFields } from '../../features/hours/TimeRangeFields';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { IconCircle } from '../../ui/components/IconCircle';
import { Field } from '../../ui/forms/Field';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

const DEFAULT_RANGES = [{ start: '09:00', end: '18:00' }];

export function WorkingDayEditScreen({ route }: ScreenProps<'WorkingDayEdit'>) {
  const { t } = useTranslation();
  const { weekday } = route.params;
  const { id: stylistId, workingHours, weekStartsOn } = useStylist();
  const [initialDraft] = useState(() => {
    const savedRanges = listTimeRanges(workingHours, weekday);
    return {
      // Until any hours are set, the only reason to open a day is to add some.
      isOpen: savedRanges.length > 0 || workingHours.length === 0,
      ranges: savedRanges.length > 0 ? savedRanges : DEFAULT_RANGES,
      otherWeekdays: route.params.otherWeekdays ?? [],
    };
  });
  const [draft, setDraft] = useState(initialDraft);
  const saveDays = useWriteMutation(saveWorkingDays);
  const leaveForm = useDiscardGuard(!isSameValue(draft, initialDraft));

  const { isOpen, otherWeekdays } = draft;
  const ranges = isOpen ? draft.ranges : [];
  const hasError = ranges.some((range, index) => findTimeRangeError(range, ranges.slice(0, index)));

  function toggleWeekday(toggled: number): void {
    setDraft({
      ...draft,
      otherWeekdays: otherWeekdays.includes(toggled)
        ? otherWeekdays.filter(other => other !== toggled)
        : [...otherWeekdays, toggled],
    });
  }

  function saveDraft(): void {
    const change = { stylistId, weekdays: [weekday, ...otherWeekdays], ranges };
    saveDays.mutate(change, { onSuccess: () => leaveForm() });
  }

  return (
    <Screen
      header={<Header title={formatWeekday(weekday)} backIcon="close" />}
      footer={
        <Button
          label={t('today.hours.day.save')}
          isDisabled={hasError}
          isLoading={saveDays.isPending}
          onPress={saveDraft}
        />
      }
    >
      <Card variant="list">
        <SwitchRow
          label={t('today.hours.day.isOpen')}
          description={t(isOpen ? 'today.hours.day.openHint' : 'today.hours.day.closedHint')}
          leading={<IconCircle icon="store-clock-outline" />}
          value={isOpen}
          onChange={value => setDraft({ ...draft, isOpen: value })}
        />
      </Card>
      {isOpen && (
        <TimeRangeFields
          ranges={ranges}
          onChange={value => setDraft({ ...draft, ranges: value })}
        />
      )}
      <Field label={t(isOpen ? 'today.hours.day.copyOpen' : 'today.hours.day.copyClosed')}>
        <ChipRow>
          {listWeekdays(weekStartsOn)
            .filter(other => other !== weekday)
            .map(other => (
              <Chip
                key={other}
                role="checkbox"
                label={formatWeekday(other, 'short')}
                isSelected={otherWeekdays.includes(other)}
                onPress={() => toggleWeekday(other)}
              />
            ))}
        </ChipRow>
      </Field>
    </Screen>
  );
}
