import { DAY_MS, HOUR_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import type { FakePurchaseOutcome } from '../../fakes/createFakeBilling';
import type { PreviewControls } from '../PreviewControls';

const TOGGLES = [
  ['isOnline', 'Online'],
  ['hasSmsComposer', 'Can send texts'],
  ['allowsPhotos', 'Camera and photos allowed'],
  ['allowsContacts', 'Contacts allowed'],
  ['allowsNotifications', 'Notifications allowed'],
  ['hasBiometrics', 'Has biometrics'],
  ['acceptsBiometrics', 'Biometrics succeed'],
] as const;
const CLOCK_STEPS = [
  ['+10 min', 10 * MINUTE_MS],
  ['+1 hour', HOUR_MS],
  ['+1 day', DAY_MS],
  ['+1 week', 7 * DAY_MS],
] as const;
const PURCHASE_OUTCOMES: FakePurchaseOutcome[] = ['purchased', 'pending', 'cancelled', 'failed'];

interface DeviceControlsProps {
  controls: PreviewControls;
  onChange: () => void;
  onRestart: () => void;
}

export function DeviceControls({ controls, onChange, onRestart }: DeviceControlsProps) {
  const settings = controls.getSettings();

  function backgroundApp(): void {
    controls.setAppState('background');
    controls.advanceClock(2 * MINUTE_MS);
    controls.setAppState('active');
  }

  return (
    <>
      <section onChange={onChange}>
        <h2>Device</h2>
        {TOGGLES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={event => controls.changeSettings({ [name]: event.target.checked })}
            />{' '}
            {label}
          </label>
        ))}
        <button onClick={backgroundApp}>Background for 2 min</button>
        <button onClick={onRestart}>Restart app</button>
      </section>
      <section>
        <h2>Clock</h2>
        <p>{new Date(controls.clock.getNowMs()).toLocaleString()}</p>
        {CLOCK_STEPS.map(([label, durationMs]) => (
          <button key={label} onClick={() => controls.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => controls.changeSettings({ clockOffsetMs: 0 })}>Reset</button>
      </section>
      <section>
        <h2>Store</h2>
        <select
          aria-label="Next purchase"
          onChange={event => controls.billing.setOutcome(event.target.value as FakePurchaseOutcome)}
        >
          {PURCHASE_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
        <button onClick={controls.billing.approvePendingPurchase}>Approve pending purchase</button>
      </section>
    </>
  );
}
