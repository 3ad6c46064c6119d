import { createRecord, submitVisitLog } from '../../../../test/support/clientBook';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { countRecords, getRecord, listRecords } from '../../../core/database/readRecords';
import { readClientCard } from '../clientCard.repository';
import { createClientFormSchema, toClientFormValues } from '../clientForm';
import { deleteClient, saveClient } from '../clients.repository';
import { findClientsByPhone } from '../clientSummary';

let session;
let maya;
beforeEach(async () => {
  session = await openOfflineSession();
  maya = await createRecord(session, 'client', { name: 'Maya Chen', phone: '+13125550100' });
});
afterEach(() => session.close());

function submitForm(baseline, values) {
  const fields = createClientFormSchema('US', 2027).parse({
    ...toClientFormValues(baseline, 'US'),
    ...values,
  });
  return session.write(writer => saveClient(writer, fields, baseline));
}

function deleteMaya(unpublishesPosts = false) {
  return session.write(writer => deleteClient(writer, maya.id, { unpublishesPosts }));
}

describe('saveClient', () => {
  test('stores a pasted number as E.164', async () => {
    const { id } = await submitForm(null, { name: 'Mia', phone: '\u202D(312) 555-0142\u202C' });
    expect((await getRecord(session.database, 'client', id)).phone).toBe('+13125550142');
  });

  test('keeps two clients who share a number', async () => {
    await submitForm(null, { name: 'Lily Chen', phone: '312-555-0100' });
    const clients = await findClientsByPhone(session.database, '+13125550100');
    expect(clients.map(client => client.name)).toEqual(['Lily Chen', 'Maya Chen']);
  });

  test('keeps an allergy that arrived while the form was open', async () => {
    await session.write(writer => writer.update('client', maya.id, { allergyTags: ['PPD'] }));
    const client = await submitForm(maya, { allergyTags: ['latex'] });
    expect(client.allergyTags).toEqual(['PPD', 'latex']);
  });

  test('completes the review of imported notes', async () => {
    const imported = await createRecord(session, 'client', {
      name: 'Noor',
      needsAllergyReview: true,
    });
    expect((await submitForm(imported, {})).needsAllergyReview).toBe(false);
  });

  test('rejects a client who refers themself', async () => {
    await expect(submitForm(maya, { referredByClientId: maya.id })).rejects.toThrow(
      'referredByClientId',
    );
  });
});

describe('deleteClient', () => {
  test('leaves the payment of a client who paid 120', async () => {
    await submitVisitLog(session, { clientId: maya.id }, { priceChargedCents: 12_000 });
    await deleteMaya();
    expect(await listRecords(session.database, 'payment')).toMatchObject([{ amountCents: 12_000 }]);
  });

  test('erases the formula copy of a visit that stays', async () => {
    const { id: formulaId } = await createRecord(session, 'formula', {
      clientId: maya.id,
      title: 'Honey',
    });
    await submitVisitLog(session, { clientId: maya.id }, { formulaId });
    await deleteMaya();
    expect(await listRecords(session.database, 'visit')).toMatchObject([
      { clientId: maya.id, formulaId: null, formulaCopy: null },
    ]);
  });

  test.each([
    ['formula', { title: 'Honey' }],
    ['pinnedReminder', { text: 'Keep the length' }],
    ['appointment', { start: TEST_NOW, durationMin: 60 }],
    [
      'bookingRequest',
      {
        stylistHandle: 'juniper-hair',
        name: 'Maya',
        phone: '+13125550100',
        preferredStart: TEST_NOW,
        service: 'Cut',
      },
    ],
  ])('deletes only that client’s %s', async (entity, fields) => {
    const theo = await createRecord(session, 'client', { name: 'Theo' });
    await createRecord(session, entity, { ...fields, clientId: maya.id });
    await createRecord(session, entity, { ...fields, clientId: theo.id });
    await deleteMaya();
    expect(await listRecords(session.database, entity)).toMatchObject([{ clientId: theo.id }]);
  });

  test('clears the referrals that the client made', async () => {
    await createRecord(session, 'client', { name: 'Theo', referredByClientId: maya.id });
    await deleteMaya();
    expect(await countRecords(session.database, 'client', 'WHERE referredByClientId IS NULL')).toBe(
      1,
    );
  });

  test.each([true, false])('unlinks posts, with unpublishesPosts %s', async unpublishesPosts => {
    await createRecord(session, 'post', { clientId: maya.id, isPublic: true });
    await deleteMaya(unpublishesPosts);
    expect(await listRecords(session.database, 'post')).toMatchObject([
      { clientId: null, isPublic: !unpublishesPosts },
    ]);
  });
});

describe('readClientCard', () => {
  test('lists no-shows, newest first', async () => {
    const { id: clientId } = await createRecord(session, 'client', { name: 'Theo Park' });
    const createAppointment = (start, status) =>
      createRecord(session, 'appointment', {
        clientId,
        service: 'Cut',
        durationMin: 30,
        start,
        status,
      });
    const january = await createAppointment('2027-01-12T16:00:00.000Z', 'noShow');
    await createAppointment('2027-02-09T16:00:00.000Z', 'cancelled');
    const march = await createAppointment('2027-03-09T16:00:00.000Z', 'noShow');

    const { noShows } = await readClientCard(session.database, clientId, TEST_NOW);
    expect(noShows.map(({ id }) => id)).toEqual([march.id, january.id]);
  });

  test('totals the visits, the payments with tips and the median gap', async () => {
    const source = { clientId: maya.id };
    await submitVisitLog(session, source, {
      date: '2027-03-02T16:00:00.000Z',
      priceChargedCents: 10_000,
    });
    await submitVisitLog(session, source, { priceChargedCents: 6000, tipCents: 1000 });
    const card = await readClientCard(session.database, maya.id, TEST_NOW);
    expect(card.statistics).toEqual({ visitCount: 2, spentCents: 17_000, medianGapDays: 42 });
  });

  test('returns null for a deleted client', async () => {
    await deleteMaya();
    expect(await readClientCard(session.database, maya.id, TEST_NOW)).toBeNull();
  });
});
