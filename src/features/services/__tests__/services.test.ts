import { openOfflineSession } from '../../../../test/support/testSession';
import { createServiceFormSchema, getServiceFormValues } from '../serviceForm';
import { createMissingServices, listServices, saveService } from '../services.repository';
import { createStarterInput, findSuggestedGap, STARTER_SERVICES } from '../starterServices';

const starters = Object.values(STARTER_SERVICES).flat();
const [roots] = STARTER_SERVICES.color;

describe('starter services', () => {
  test('every starter is a valid service with its gap turned on', async () => {
    const session = await openOfflineSession();
    const inputs = starters.map(starter =>
      createStarterInput(starter, { currency: 'USD', includesGap: true }),
    );
    await session.write(writer => createMissingServices(writer, inputs));
    expect(await listServices(session.database)).toHaveLength(19);
  });

  test('a starter has no gap unless it is requested', () => {
    expect(createStarterInput(roots, { currency: 'USD', includesGap: false })).toMatchObject({
      processingOffsetMin: null,
      processingDurationMin: null,
    });
  });

  test.each([
    ['USD', 9000],
    ['EUR', null],
  ])('the suggested price in %s is %s', (currency, expected) => {
    expect(createStarterInput(roots, { currency, includesGap: false }).priceCents).toBe(expected);
  });

  test('suggests the gap of the starter with the same name', () => {
    expect(findSuggestedGap('gloss')).toEqual({
      processingOffsetMin: 10,
      processingDurationMin: 20,
    });
  });

  test('skips a starter whose name is on the menu', async () => {
    const session = await openOfflineSession();
    await session.write(writer => writer.create('service', { name: 'GLOSS', durationMin: 45 }));
    await session.write(writer =>
      createMissingServices(writer, [{ name: 'Gloss', durationMin: 60 }]),
    );
    expect(await listServices(session.database)).toMatchObject([{ name: 'GLOSS' }]);
  });
});

describe('service form', () => {
  test('stores an empty price and a zero interval as null', () => {
    const values = { ...getServiceFormValues(null, '.'), name: 'Gloss' };
    expect(createServiceFormSchema('.').parse(values)).toMatchObject({
      priceCents: null,
      rebookIntervalWeeks: null,
    });
  });

  test('keeps a price that changed after the form opened', async () => {
    const session = await openOfflineSession();
    const baseline = await session.write(writer =>
      writer.create('service', { name: 'Gloss', durationMin: 60, priceCents: 6000 }),
    );
    await session.write(writer => writer.update('service', baseline.id, { priceCents: 6500 }));
    const input = createServiceFormSchema('.').parse({
      ...getServiceFormValues(baseline, '.'),
      name: 'Shine',
    });
    const service = await session.write(writer => saveService(writer, input, baseline));
    expect(service).toMatchObject({ name: 'Shine', priceCents: 6500 });
  });
});
