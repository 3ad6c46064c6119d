import { Column } from '../../ui/layout/Stacks';
import { TimerAlertNotice } from './TimerAlertNotice';
import { TimerPanel } from './TimerPanel';
import { useProcessingTimers } from './useProcessingTimers';

/** Every client's processing timer. Renders nothing when there is none. */
export function RunningTimerBanner() {
  const timers = useProcessingTimers();
  if (timers.length === 0) return null;
  return (
    <Column>
      {timers.map(timer => (
        <TimerPanel key={timer.formulaId} timer={timer} />
      ))}
      <TimerAlertNotice />
    </Column>
  );
}
