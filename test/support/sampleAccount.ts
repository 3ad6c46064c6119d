import type { Stylist } from '@foilio/domain/entities/stylist';
import { openAccountSession } from '../../src/core/session/AccountSession';
import type { RecordWriter } from '../../src/core/sync/RecordWriter';
import { saveCredentials } from '../../src/features/account/credentials';
import { getPhotoPath } from '../../src/features/photos/photoPaths';
import { useAccountStore } from '../../src/stores/account.store';
import type { FakeDevice } from '../fakes/createFakeDevice';
import { COLOR_GAP, getInstant, TEST_DATE } from './appointmentFixtures';
import { createTestStylist } from './testSession';

const PAST_DATE = '2027-03-02';
const FUTURE_DATE = '2027-04-16';

const PRO_PLAN = { plan: 'pro', proUntil: '2028-01-01T00:00:00.000Z' } as const;

/** Stores credentials and a database on `device`, as an earlier launch would have. */
export async function storeAccount<Result>(
  device: FakeDevice,
  writeRecords?: (writer: RecordWriter, stylist: Stylist) => Promise<Result>,
  stylistOverrides: Partial<Stylist> = {},
): Promise<Result> {
  const stylist = createTestStylist(stylistOverrides);
  await saveCredentials(device, { token: 'token', email: 'juniper@foilio.test', stylist });
  const session = await openAccountSession(device, 'token', stylist);
  const result = await session.write(async writer => writeRecords?.(writer, stylist));
  await session.close();
  useAccountStore.setState(useAccountStore.getInitialState());
  return result as Result;
}

async function storePhoto(device: FakeDevice, stylistId: string): Promise<string> {
  const photoId = device.createUuid();
  for (const size of ['full', 'thumbnail'] as const) {
    const uri = device.writeTemporaryFile(Buffer.from('photo'));
    await device.files.moveFile(uri, getPhotoPath(stylistId, photoId, size));
  }
  return photoId;
}

async function writeClientBook(writer: RecordWriter) {
  const client = await writer.create('client', {
    name: 'Maya Chen',
    phone: '+13125550100',
    email: 'maya@example.com',
    birthDay: 13,
    birthMonth: 4,
    allergyTags: ['PPD'],
    allergyNotes: 'Patch test anything new.',
    notes: 'Parts on the left.',
  });
  const clientId = client.id;
  // Her optional texts are empty strings, which `text && <View />` would render outside a Text.
  const sparseClient = await writer.create('client', {
    name: 'Theo Park',
    referredByClientId: clientId,
  });
  await writer.create('pinnedReminder', { clientId, text: 'Keep the length.' });
  const formula = await writer.create('formula', {
    clientId,
    title: 'Honey roots',
    baseColor: '30 g 6N',
    developerVol: 20,
    processMinutes: 35,
  });
  const visit = await writer.create('visit', {
    clientId,
    date: getInstant('10:00', PAST_DATE),
    service: 'Root touch-up',
    formulaId: formula.id,
    priceChargedCents: 9500,
  });
  await writer.create('payment', {
    visitId: visit.id,
    clientId,
    date: PAST_DATE,
    amountCents: 9500,
  });
  return { clientId, sparseClientId: sparseClient.id, formulaId: formula.id, visitId: visit.id };
}

async function writeSchedule(writer: RecordWriter, clientId: string, sparseClientId: string) {
  const timing = { durationMin: 90, ...COLOR_GAP };
  const service = await writer.create('service', { name: 'Root touch-up', ...timing });
  const appointment = await writer.create('appointment', {
    clientId,
    service: service.name,
    serviceId: service.id,
    start: getInstant('10:00'),
    ...timing,
  });
  for (const date of [TEST_DATE, '2027-04-14']) {
    const start = getInstant('14:00', date);
    await writer.create('appointment', { clientId: sparseClientId, start, durationMin: 30 });
  }
  const timeOff = await writer.create('timeOff', {
    start: getInstant('12:00'),
    end: getInstant('12:45'),
  });
  const bookingRequest = await writer.create('bookingRequest', {
    stylistHandle: 'juniper-hair',
    name: 'Lily Vega',
    phone: '+17735550142',
    preferredStart: getInstant('14:30', FUTURE_DATE),
    service: service.name,
  });
  return {
    serviceId: service.id,
    appointmentId: appointment.id,
    timeOffId: timeOff.id,
    bookingRequestId: bookingRequest.id,
  };
}

async function writeCosts(writer: RecordWriter) {
  const payment = await writer.create('payment', { date: TEST_DATE, amountCents: 4000 });
  const expense = await writer.create('expense', {
    date: TEST_DATE,
    amountCents: 2500,
    category: 'tools',
  });
  const rentRate = await writer.create('rentRate', {
    effectiveDate: PAST_DATE,
    amountCents: 60000,
    period: 'month',
  });
  const supplyItem = await writer.create('supplyItem', {
    name: 'Permanent 6N',
    category: 'color',
    unit: 'tube',
    lowThreshold: 2,
  });
  return {
    paymentId: payment.id,
    expenseId: expense.id,
    rentRateId: rentRate.id,
    supplyItemId: supplyItem.id,
  };
}

/** Stores a Pro account with a record of each entity, and returns their ids. */
export function storeSampleAccount(device: FakeDevice) {
  async function writeRecords(writer: RecordWriter, stylist: Stylist) {
    const clientBook = await writeClientBook(writer);
    const schedule = await writeSchedule(writer, clientBook.clientId, clientBook.sparseClientId);
    const post = await writer.create('post', {
      beforePhotoId: await storePhoto(device, stylist.id),
      afterPhotoId: await storePhoto(device, stylist.id),
      tags: ['Blonde'],
      clientId: clientBook.clientId,
      isPublic: true,
    });
    return { ...clientBook, ...schedule, ...(await writeCosts(writer)), postId: post.id };
  }
  return storeAccount(device, writeRecords, PRO_PLAN);
}

export type SampleIds = Awaited<ReturnType<typeof storeSampleAccount>>;
