import { getInstant } from '../../../../test/support/appointmentFixtures';
import { TEST_NOW } from '../../../../test/support/testClock';
import { loadAppointmentDetail } from '../detail/loadAppointmentDetail';
import { openSalon } from './openSalon';

let salon;
beforeEach(async () => {
  salon = await openSalon();
});
afterEach(() => salon.close());

async function loadRequestedDetail(overrides = {}) {
  const request = await salon.createRecord('bookingRequest', {
    stylistHandle: 'juniper-hair',
    name: 'Lily Vega',
    phone: '+17735550142',
    service: 'Gloss',
    preferredStart: getInstant('14:00'),
  });
  const { id } = await salon.insertAppointment('14:00', 60, {
    bookingRequestId: request.id,
    ...overrides,
  });
  return loadAppointmentDetail(salon.database, id);
}

test('an accepted request is unanswered before a confirmation is sent', async () => {
  expect((await loadRequestedDetail()).unansweredRequest).toMatchObject({ name: 'Lily Vega' });
});

test('a sent confirmation answers the request', async () => {
  const confirmation = { confirmationSentAt: TEST_NOW, confirmedStart: getInstant('14:00') };
  expect((await loadRequestedDetail(confirmation)).unansweredRequest).toBeNull();
});

test('counts only the no-shows that precede the appointment', async () => {
  await salon.insertAppointment('09:00', 30, { status: 'noShow' });
  await salon.insertAppointment('10:00', 30, { status: 'cancelled' });
  const { id } = await salon.insertAppointment('11:00', 30, { status: 'noShow' });
  expect((await loadAppointmentDetail(salon.database, id)).earlierNoShowCount).toBe(1);
});
