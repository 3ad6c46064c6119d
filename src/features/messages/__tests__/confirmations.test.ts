import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { markConfirmationSent } from '../confirmations.repository';

test('stores the start that the text named when the appointment moved meanwhile', async () => {
  const { write } = await openOfflineSession();
  const start = '2027-04-13T15:00:00.000Z';
  const appointment = await write(writer =>
    writer.create('appointment', { clientId: randomUUID(), start, durationMin: 60 }),
  );
  await write(writer =>
    writer.update('appointment', appointment.id, { start: '2027-04-13T18:00:00.000Z' }),
  );
  expect(await write(writer => markConfirmationSent(writer, appointment))).toMatchObject({
    confirmationSentAt: TEST_NOW,
    confirmedStart: start,
  });
});
