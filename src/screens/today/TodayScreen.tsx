import { createAgenda } from '@foilio/domain/scheduling/agenda';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useNow, useToday } from '../../core/session/useNow';
import { useAppointmentsOn } from '../../features/appointments/useAppointmentsOn';
import { useBirthdaysOn } from '../../features/birthdays/useBirthdaysOn';
import { usePendingRequests } from '../../features/bookingRequests/usePendingRequests';
import { SetupChecklist } from '../../features/checklist/SetupChecklist';
import { RunningTimerBanner } from '../../features/formulas/RunningTimerBanner';
import { RemindersCard } from '../../features/reminders/RemindersCard';
import { OfflineBanner } from '../../features/sync/OfflineBanner';
import { useHasSynced } from '../../features/sync/useHasSynced';
import {
  ClosedSection,
  RemainingSection,
  TomorrowSection,
} from '../../features/today/AgendaSections';
import { AwaitingCheckoutSection } from '../../features/today/AwaitingCheckoutSection';
import { CountTiles } from '../../features/today/CountTiles';
import {
  BirthdaySection,
  PendingRequestSection,
  RebookDueSection,
} from '../../features/today/FollowUpSections';
import { HeroContent } from '../../features/today/HeroContent';
import { OverlapBanner } from '../../features/today/OverlapBanner';
import { TodayHero } from '../../features/today/TodayHero';
import { TodayScrollView } from '../../features/today/TodayScrollView';
import { RevenueCard, WalkInSection } from '../../features/today/VisitSections';
import { useContentPadding } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

export function TodayScreen() {
  const now = useNow();
  const today = useToday();
  const hasSynced = useHasSynced();
  const appointments = useAppointmentsOn({ firstDate: today, lastDate: today });
  const birthdayClients = useBirthdaysOn(today) ?? [];
  const pendingRequests = usePendingRequests();
  const contentPadding = useContentPadding();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const birthdaySection = useRef<View>(null);
  useScrollToTop(scrollView);

  const agenda = createAgenda(appointments ?? [], now);
  const isLoaded = appointments !== undefined && hasSynced !== undefined;

  function scrollToBirthdays(): void {
    if (!content.current) return;
    birthdaySection.current?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
  }

  return (
    <TodayScrollView ref={scrollView}>
      <View ref={content} collapsable={false}>
        <TodayHero>{isLoaded && <HeroContent agenda={agenda} hasSynced={hasSynced} />}</TodayHero>
        <Column gap="md" style={[styles.body, contentPadding]}>
          <OfflineBanner />
          <RunningTimerBanner />
          <OverlapBanner />
          {hasSynced && (
            <CountTiles
              requestCount={pendingRequests?.totalCount ?? 0}
              birthdayCount={birthdayClients.length}
              onPressBirthdays={scrollToBirthdays}
            />
          )}
          <RevenueCard />
          <AwaitingCheckoutSection endedToday={agenda.awaitingCheckout} />
          {agenda.remaining.length > 0 && (
            <RemainingSection
              agenda={agenda}
              birthdayClientIds={birthdayClients.map(client => client.id)}
            />
          )}
          <WalkInSection />
          <SetupChecklist />
          <RemindersCard />
          {birthdayClients.length > 0 && (
            <View ref={birthdaySection} collapsable={false}>
              <BirthdaySection clients={birthdayClients} />
            </View>
          )}
          <PendingRequestSection requests={pendingRequests?.earliest ?? []} />
          {isLoaded && hasSynced && agenda.remaining.length === 0 && <TomorrowSection />}
          <RebookDueSection />
          <ClosedSection appointments={agenda.closed} />
        </Column>
      </View>
    </TodayScrollView>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: spacing.md } });
