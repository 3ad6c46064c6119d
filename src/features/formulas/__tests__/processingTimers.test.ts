import { addMinutes } from '@foilio/domain/time/instant';
import { createFakeNotifier } from '../../../../test/fakes/createFakeNotifier';
import { createRecord } from '../../../../test/support/clientBook';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import {
  dismissFinishedTimers,
  extendTimer,
  listTimers,
  scheduleTimerNotifications,
  startTimer,
  stopTimer,
} from '../processingTimers';

let session;
let notifier;
let formula;
beforeEach(async () => {
  session = await openOfflineSession();
  notifier = createFakeNotifier(session.clock);
  formula = await startClientTimer('Maya Chen', 35);
});
afterEach(() => session.close());

async function writeAndSchedule(write, now = TEST_NOW) {
  await session.write(write);
  await scheduleTimerNotifications(notifier, await listTimers(session.database), now);
}

async function startClientTimer(name, durationMin) {
  const { id: clientId } = await createRecord(session, 'client', { name });
  const clientFormula = await createRecord(session, 'formula', { clientId, title: 'Honey' });
  await writeAndSchedule(writer => startTimer(writer, clientFormula, durationMin, TEST_NOW));
  return clientFormula;
}

const listAlertDates = () => notifier.listScheduled().map(notification => notification.date);

test('schedules an exact alert that names the client', () => {
  expect(notifier.listScheduled()).toMatchObject([
    { date: addMinutes(TEST_NOW, 35), title: 'Time to check Maya Chen', isExact: true },
  ]);
});

test('runs the timers of two clients at once', async () => {
  await startClientTimer('Priya Nair', 20);
  expect(listAlertDates()).toEqual([addMinutes(TEST_NOW, 35), addMinutes(TEST_NOW, 20)]);
});

test('extends a running timer from its end', async () => {
  await writeAndSchedule(writer => extendTimer(writer, formula.id, 5, TEST_NOW));
  expect(listAlertDates()).toEqual([addMinutes(TEST_NOW, 40)]);
});

test('extends a finished timer from now', async () => {
  const now = addMinutes(TEST_NOW, 50);
  await writeAndSchedule(writer => extendTimer(writer, formula.id, 5, now), now);
  expect(listAlertDates()).toEqual([addMinutes(TEST_NOW, 55)]);
});

test('alerts only once for a finished timer', async () => {
  const now = addMinutes(TEST_NOW, 36);
  session.clock.setNow(now);
  notifier.deliverDue();
  await scheduleTimerNotifications(notifier, await listTimers(session.database), now);
  expect(notifier.listDelivered()).toHaveLength(1);
});

test('cancels the alert of a stopped timer', async () => {
  await writeAndSchedule(writer => stopTimer(writer, formula.id));
  expect(listAlertDates()).toEqual([]);
});

test('cancels the alert of a deleted client', async () => {
  await writeAndSchedule(writer => writer.delete('client', formula.clientId));
  expect(listAlertDates()).toEqual([]);
});

describe('dismissFinishedTimers', () => {
  async function dismissAfter(elapsedMin) {
    const now = addMinutes(TEST_NOW, elapsedMin);
    await session.write(writer => dismissFinishedTimers(writer, formula.clientId, now));
    return listTimers(session.database);
  }

  test('removes only the timer of the given client', async () => {
    await startClientTimer('Theo Park', 10);
    expect(await dismissAfter(35)).toMatchObject([{ clientName: 'Theo Park' }]);
  });

  test('keeps a timer that is still running', async () => {
    expect(await dismissAfter(34)).toHaveLength(1);
  });
});
