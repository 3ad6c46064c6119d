import { toInstant } from '@foilio/domain/time/instant';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';
import { useFormatVisitDate } from '../clients/useFormatVisitDate';
import { useNotificationAccess } from '../notifications/useNotificationAccess';
import { FormulaDetails } from './FormulaDetails';
import type { ClientFormula } from './formulas.repository';
import { startTimer } from './processingTimers';
import { TimerAlertNotice } from './TimerAlertNotice';
import { TimerPanel } from './TimerPanel';
import { useProcessingTimers } from './useProcessingTimers';

interface FormulaCardProps {
  formula: ClientFormula;
  /** An `IconButton` beside the title. */
  menuButton?: ReactNode;
}

export function FormulaCard({ formula, menuButton }: FormulaCardProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const formatVisitDate = useFormatVisitDate();
  const { requestPermission } = useNotificationAccess();
  const timer = useProcessingTimers().find(({ formulaId }) => formulaId === formula.id);
  const timerStart = useWriteMutation((writer, durationMin: number) =>
    startTimer(writer, formula, durationMin, toInstant(clock.getNowMs())),
  );
  const { lastUsedAt, createdAt, processMinutes } = formula;

  const startButton = processMinutes !== null && !timer && (
    <Button
      label={t('clients.formulas.timer.start')}
      icon="timer-outline"
      variant="secondary"
      isSmall
      onPress={() => {
        timerStart.mutate(processMinutes);
        requestPermission();
      }}
    />
  );

  return (
    <Card>
      <Row gap="xs" align="flex-start">
        <View style={styles.heading}>
          <Text variant="heading" style={styles.title}>
            {formula.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {lastUsedAt
              ? t('clients.formulas.lastUsed', { date: formatVisitDate(lastUsedAt) })
              : t('clients.formulas.added', { date: formatVisitDate(createdAt) })}
          </Text>
        </View>
        {menuButton && <View style={styles.menuButton}>{menuButton}</View>}
      </Row>
      <FormulaDetails formula={formula} action={startButton} />
      {timer && <TimerPanel timer={timer} />}
      {timer && <TimerAlertNotice />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  // Keeps the 44-point target without making the title row taller.
  menuButton: { margin: -11, marginLeft: -4 },
});
