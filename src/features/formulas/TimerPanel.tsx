import { SECOND_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useClockValue } from '../../core/session/useNow';
import { useFormatters } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { extendTimer, stopTimer, type ProcessingTimer } from './processingTimers';

const EXTENSION_MIN = 5;

/** For example `34:05`. */
function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function TimerPanel({ timer }: { timer: ProcessingTimer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock } = useDevice();
  const { formatTime } = useFormatters();
  const { formulaId, clientName: name, startedAt, endsAt } = timer;
  const extension = useWriteMutation(writer =>
    extendTimer(writer, formulaId, EXTENSION_MIN, toInstant(clock.getNowMs())),
  );
  const removal = useWriteMutation(writer => stopTimer(writer, formulaId));

  const totalSeconds = (Date.parse(endsAt) - Date.parse(startedAt)) / SECOND_MS;
  const remainingSeconds = useClockValue(nowMs =>
    Math.max(0, Math.ceil((Date.parse(endsAt) - nowMs) / SECOND_MS)),
  );
  const isFinished = remainingSeconds === 0;

  return (
    <View style={styles.panel}>
      <Row gap="xs">
        <Text variant="title" role="timer" isTabular style={styles.countdown}>
          {isFinished ? t('clients.formulas.timer.finished') : formatCountdown(remainingSeconds)}
        </Text>
        <Button
          label={t('clients.formulas.timer.extend')}
          accessibilityLabel={t('clients.formulas.timer.extendLabel', { name })}
          variant="secondary"
          isSmall
          onPress={extension.mutate}
        />
        <IconButton
          icon={isFinished ? 'check' : 'stop'}
          label={t(`clients.formulas.timer.${isFinished ? 'dismiss' : 'stop'}`, { name })}
          variant="primary"
          onPress={removal.mutate}
        />
      </Row>
      <ProgressBar
        label={t('clients.formulas.timer.processing')}
        progress={1 - remainingSeconds / totalSeconds}
      />
      <Text variant="caption" color="accentText" numberOfLines={2}>
        {t('clients.formulas.timer.caption', {
          name,
          title: timer.title,
          time: formatTime(endsAt),
        })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.accentSurface,
  },
  countdown: { flex: 1, fontSize: 26, lineHeight: 32 },
}));
