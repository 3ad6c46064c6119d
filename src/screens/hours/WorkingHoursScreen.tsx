import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { MinimumNoticeField } from '../../features/hours/MinimumNoticeField';
import { TimeOffList } from '../../features/hours/TimeOffList';
import { WeeklyHoursCard } from '../../features/hours/WeeklyHoursCard';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Banner } from '../../ui/components/Banner';
import { Button } from '../../ui/components/Button';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

const TUESDAY_TO_SATURDAY = { weekday: 2, otherWeekdays: [3, 4, 5, 6] };

export function WorkingHoursScreen({ navigation }: ScreenProps<'WorkingHours'>) {
  const { t } = useTranslation();
  const hasHours = useStylist().workingHours.length > 0;

  return (
    <Screen
      header={<Header title={t('today.hours.title')} />}
      footer={
        <Button
          label={t('today.timeOff.add')}
          icon="plus"
          variant={hasHours ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('TimeOffEdit')}
        />
      }
    >
      {hasHours ? (
        <Text color="textMuted">{t('today.hours.intro')}</Text>
      ) : (
        <Banner
          tone="accent"
          icon="clock-outline"
          title={t('today.hours.empty.title')}
          message={t('today.hours.empty.message')}
        >
          <Button
            label={t('today.hours.empty.action')}
            isSmall
            onPress={() => navigation.navigate('WorkingDayEdit', TUESDAY_TO_SATURDAY)}
          />
        </Banner>
      )}
      <WeeklyHoursCard onPressDay={weekday => navigation.navigate('WorkingDayEdit', { weekday })} />
      <MinimumNoticeField />
      <Section title={t('today.timeOff.title')}>
        <TimeOffList onPress={timeOffId => navigation.navigate('TimeOffEdit', { timeOffId })} />
      </Section>
    </Screen>
  );
}
