import {
  DURATION_STEP_MIN,
  MAX_DURATION_MIN,
  MIN_DURATION_MIN,
} from '@foilio/domain/entities/scheduling';
import { formatDuration } from '@foilio/domain/formatters';
import type { ServiceTiming } from '@foilio/domain/scheduling/conflicts';
import {
  clampProcessingGap,
  createDefaultProcessingGap,
  NO_PROCESSING_GAP,
} from '@foilio/domain/scheduling/processingGap';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/components/Card';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { StepperField } from '../../ui/forms/StepperField';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { Column } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

const DURATION_PRESETS_MIN = [30, 45, 60, 90, 120, 180, 240];

interface TimingFieldsProps {
  timing: ServiceTiming;
  /** Always receives a valid timing: the gap is kept inside the duration. */
  onChange: (timing: ServiceTiming) => void;
  /** Muted text after the duration. */
  durationDetail?: string;
  /** The gap that the switch turns on. The default is the middle third. */
  suggestedGap?: Omit<ServiceTiming, 'durationMin'>;
}

export function TimingFields({
  timing,
  onChange,
  durationDetail,
  suggestedGap = createDefaultProcessingGap(timing.durationMin),
}: TimingFieldsProps) {
  const { t } = useTranslation();
  const { durationMin, processingOffsetMin, processingDurationMin } = timing;
  const hasGap = processingOffsetMin !== null && processingDurationMin !== null;

  function changeTiming(changes: Partial<ServiceTiming>): void {
    onChange(clampProcessingGap({ ...timing, ...changes }));
  }

  return (
    <>
      <Column gap="xs">
        <StepperField
          label={t('today.timing.duration')}
          value={durationMin}
          min={MIN_DURATION_MIN}
          max={MAX_DURATION_MIN}
          step={DURATION_STEP_MIN}
          valueText={formatDuration(durationMin)}
          detailText={durationDetail}
          onChange={value => changeTiming({ durationMin: value })}
        />
        <ChipRow isScrollable>
          {DURATION_PRESETS_MIN.map(presetMin => (
            <Chip
              key={presetMin}
              label={formatDuration(presetMin)}
              isSelected={presetMin === durationMin}
              onPress={() => changeTiming({ durationMin: presetMin })}
            />
          ))}
        </ChipRow>
      </Column>
      <Card variant="list">
        <SwitchRow
          label={t('today.timing.gap')}
          description={t('today.timing.gapDescription')}
          value={hasGap}
          onChange={isOn => changeTiming(isOn ? suggestedGap : NO_PROCESSING_GAP)}
        />
        {hasGap && (
          <Column style={{ paddingBottom: spacing.md }}>
            <StepperField
              label={t('today.timing.gapOffset')}
              value={processingOffsetMin}
              min={DURATION_STEP_MIN}
              max={durationMin - DURATION_STEP_MIN}
              step={DURATION_STEP_MIN}
              valueText={formatDuration(processingOffsetMin)}
              onChange={value => changeTiming({ processingOffsetMin: value })}
            />
            <StepperField
              label={t('today.timing.gapDuration')}
              value={processingDurationMin}
              min={DURATION_STEP_MIN}
              max={durationMin - processingOffsetMin}
              step={DURATION_STEP_MIN}
              valueText={formatDuration(processingDurationMin)}
              detailText={t('today.timing.finishing', {
                duration: formatDuration(durationMin - processingOffsetMin - processingDurationMin),
              })}
              onChange={value => changeTiming({ processingDurationMin: value })}
            />
          </Column>
        )}
      </Card>
    </>
  );
}
