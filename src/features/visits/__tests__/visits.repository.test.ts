import { deriveId } from '@foilio/domain/deriveId';
import { createRecord, submitVisitLog } from '../../../../test/support/clientBook';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { getRecord, listRecords } from '../../../core/database/readRecords';
import { readVisitDraft } from '../visitDraft';
import { listVisitHistory } from '../visitHistory.repository';
import { deleteVisit, saveVisit } from '../visits.repository';

const APPOINTMENT_START = '2027-04-13T13:00:00.000Z';

let session;
let clientId;
beforeEach(async () => {
  session = await openOfflineSession();
  clientId = (await createRecord(session, 'client', { name: 'Maya Chen' })).id;
});
afterEach(() => session.close());

const listVisits = () => listRecords(session.database, 'visit');
const listPayments = () => listRecords(session.database, 'payment');

async function logVisit(changes = {}) {
  await submitVisitLog(session, { clientId }, changes);
  return (await listVisits())[0];
}

async function createAppointment(fields = {}) {
  const input = { clientId, service: 'Gloss', start: APPOINTMENT_START, durationMin: 60 };
  return (await createRecord(session, 'appointment', { ...input, ...fields })).id;
}

describe('a visit', () => {
  test('creates a payment that includes the tip', async () => {
    const visit = await logVisit({ priceChargedCents: 14_000, tipCents: 2000, method: 'cash' });
    expect(await listPayments()).toMatchObject([
      {
        id: deriveId('payment', visit.id),
        visitId: visit.id,
        clientId,
        amountCents: 16_000,
        tipCents: 2000,
        method: 'cash',
      },
    ]);
  });

  test('dates its payment in the business time zone', async () => {
    await logVisit({ date: '2027-04-13T02:00:00.000Z' });
    expect(await listPayments()).toMatchObject([{ date: '2027-04-12' }]);
  });

  test('edited from 140 to 160 leaves one payment of 160', async () => {
    const visit = await logVisit({ priceChargedCents: 14_000 });
    await submitVisitLog(session, { visitId: visit.id }, { priceChargedCents: 16_000 });
    expect(await listPayments()).toMatchObject([{ amountCents: 16_000 }]);
  });

  test('moves its payment to a new date and client', async () => {
    const visit = await logVisit();
    const changes = { clientId: null, date: '2027-04-01T15:00:00.000Z' };
    await submitVisitLog(session, { visitId: visit.id }, changes);
    expect(await listPayments()).toMatchObject([{ clientId: null, date: '2027-04-01' }]);
  });

  test('keeps a price that changed while its form was open', async () => {
    const { id: visitId } = await logVisit({ priceChargedCents: 14_000 });
    const draft = await readVisitDraft(session.database, { visitId }, TEST_NOW);
    await submitVisitLog(session, { visitId }, { priceChargedCents: 16_000 });
    await session.write(writer =>
      saveVisit(writer, draft, { ...draft.fields, method: 'cash' }, 'America/Chicago'),
    );
    expect(await listPayments()).toMatchObject([{ amountCents: 16_000, method: 'cash' }]);
  });

  test('keeps its formula copy when the formula and then the visit are edited', async () => {
    const formula = await createRecord(session, 'formula', { clientId, title: 'A', toner: '09V' });
    const visit = await logVisit({ formulaId: formula.id });
    await session.write(writer => writer.update('formula', formula.id, { toner: '07C' }));
    await submitVisitLog(session, { visitId: visit.id }, { service: 'Toner' });
    expect(await listVisits()).toMatchObject([{ formulaCopy: { toner: '09V' } }]);
  });

  test('needs no client', async () => {
    await submitVisitLog(session, {}, { priceChargedCents: 3500 });
    expect(await listPayments()).toMatchObject([{ clientId: null, amountCents: 3500 }]);
  });

  test('is deleted with its payment', async () => {
    const visit = await logVisit();
    await session.write(writer => deleteVisit(writer, visit));
    expect([...(await listVisits()), ...(await listPayments())]).toEqual([]);
  });

  test('is listed with its payment method and first photo', async () => {
    const afterPhotoId = crypto.randomUUID();
    const post = await createRecord(session, 'post', { afterPhotoId });
    await logVisit({ method: 'transfer', postIds: [post.id] });
    expect(
      await listVisitHistory(session.database, clientId, { limit: 3, offset: 0 }),
    ).toMatchObject([{ method: 'transfer', photoId: afterPhotoId }]);
  });
});

describe('a check-out', () => {
  test('is prefilled from the appointment, its service and the last formula', async () => {
    const service = { name: 'Renamed gloss', durationMin: 60, priceCents: 6000 };
    const { id: serviceId } = await createRecord(session, 'service', service);
    const { id: formulaId } = await createRecord(session, 'formula', { clientId, title: 'Shine' });
    const appointmentId = await createAppointment({ serviceId });
    const draft = await readVisitDraft(session.database, { appointmentId }, TEST_NOW);
    expect(draft.fields).toMatchObject({
      clientId,
      date: APPOINTMENT_START,
      service: 'Gloss',
      priceChargedCents: 6000,
      formulaId,
    });
  });

  test('before the appointment starts is dated now', async () => {
    await submitVisitLog(session, {
      appointmentId: await createAppointment({ start: '2027-04-14T15:00:00.000Z' }),
    });
    expect(await listVisits()).toMatchObject([{ date: TEST_NOW }]);
  });

  test('completes the appointment', async () => {
    const appointmentId = await createAppointment();
    await submitVisitLog(session, { appointmentId });
    expect((await getRecord(session.database, 'appointment', appointmentId)).status).toBe(
      'completed',
    );
  });

  test('does not restore a cancelled appointment whose time is taken', async () => {
    const appointmentId = await createAppointment({ status: 'cancelled' });
    await createAppointment();
    await submitVisitLog(session, { appointmentId });
    expect((await getRecord(session.database, 'appointment', appointmentId)).status).toBe(
      'cancelled',
    );
  });

  test('updates the visit that arrived while its form was open', async () => {
    const appointmentId = await createAppointment();
    const draft = await readVisitDraft(session.database, { appointmentId }, TEST_NOW);
    await submitVisitLog(session, { appointmentId }, { priceChargedCents: 6000 });
    await session.write(writer =>
      saveVisit(writer, draft, { ...draft.fields, priceChargedCents: 7000 }, 'America/Chicago'),
    );
    expect(await listPayments()).toMatchObject([{ amountCents: 7000 }]);
  });

  test('returns the appointment to booked when its visit is deleted', async () => {
    const appointmentId = await createAppointment();
    await submitVisitLog(session, { appointmentId });
    const [visit] = await listVisits();
    await session.write(writer => deleteVisit(writer, visit));
    expect((await getRecord(session.database, 'appointment', appointmentId)).status).toBe('booked');
  });
});
