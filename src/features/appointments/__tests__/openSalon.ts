import { createTiming } from '../../../../test/support/appointmentFixtures';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { createAppointment, updateAppointment } from '../saveAppointment';

/** An offline device with one client, Maya Chen. */
export async function openSalon(stylistOverrides = {}) {
  const session = await openOfflineSession(stylistOverrides);
  const createRecord = (entity, input) => session.write(writer => writer.create(entity, input));
  const client = await createRecord('client', { name: 'Maya Chen', phone: '+13125550100' });
  const createFields = (time, durationMin, overrides = {}) => ({
    clientId: client.id,
    ...createTiming(time, durationMin),
    ...overrides,
  });

  return {
    ...session,
    client,
    createRecord,
    createFields,
    draftContext: { database: session.database, settings: session.stylist, now: TEST_NOW },
    /** Writes without the conflict check, as sync does. */
    insertAppointment: (time, durationMin, overrides = {}) =>
      createRecord('appointment', createFields(time, durationMin, overrides)),
    bookAppointment: (time, durationMin, overrides = {}) =>
      session.write(writer =>
        createAppointment(writer, createFields(time, durationMin, overrides)),
      ),
    editAppointment: (baseline, changes) =>
      session.write(writer => updateAppointment(writer, { baseline, changes })),
  };
}
