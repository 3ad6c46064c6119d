import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { toInstant } from '@foilio/domain/time/instant';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import { findSupply } from '../supplies.repository';

const adjustmentsArbitrary = fc.uniqueArray(
  fc
    .record({
      id: fc.uuid(),
      isCount: fc.integer({ min: 0, max: 5 }).map(value => value === 0),
      hundredths: fc.integer({ min: -500, max: 500 }),
      offsetMs: fc.integer({ min: 0, max: 10 }),
    })
    .map(({ id, isCount, hundredths, offsetMs }) => ({
      id,
      kind: isCount ? 'count' : 'step',
      hundredths: isCount ? Math.abs(hundredths) : hundredths || 1,
      createdAt: toInstant(Date.parse(TEST_NOW) + offsetMs),
    })),
  { minLength: 1, maxLength: 20, selector: ({ id }) => id },
);

function replayAdjustments(adjustments) {
  const sorted = [...adjustments].sort((left, right) =>
    left.createdAt + left.id < right.createdAt + right.id ? -1 : 1,
  );
  let stock = 0;
  for (const { kind, hundredths } of sorted) {
    stock = kind === 'count' ? hundredths : Math.max(0, stock + hundredths);
  }
  return stock / 100;
}

/** Stores `adjustments` in the given order, applies `change`, and returns the item's quantity. */
async function readQuantityAfter(adjustments, change = async _writer => {}) {
  const session = await openOfflineSession();
  const supplyItemId = randomUUID();
  await session.write(async writer => {
    await writer.createMany(
      'supplyAdjustment',
      adjustments.map(({ id, kind, hundredths, createdAt }) => ({
        id,
        createdAt,
        input: { supplyItemId, kind, quantity: hundredths / 100 },
      })),
    );
    const item = { name: '6N', category: 'color', unit: 'tube' };
    await writer.create('supplyItem', item, { id: supplyItemId });
    await change(writer);
  });
  const { quantity } = await findSupply(session.database, supplyItemId);
  await session.close();
  return quantity;
}

function assertForAdjustments(predicate) {
  return fc.assert(fc.asyncProperty(adjustmentsArbitrary, predicate), { seed: 6, numRuns: 60 });
}

test('applies adjustments in (createdAt, id) order, whatever their order of arrival', () =>
  assertForAdjustments(async adjustments => {
    expect(await readQuantityAfter(adjustments)).toBe(replayAdjustments(adjustments));
  }));

test('recomputes the stock when an adjustment is deleted', () =>
  assertForAdjustments(async ([first, ...others]) => {
    const quantity = await readQuantityAfter([first, ...others], writer =>
      writer.delete('supplyAdjustment', first.id),
    );
    expect(quantity).toBe(replayAdjustments(others));
  }));

test('recomputes the stock when an adjustment changes', () =>
  assertForAdjustments(async ([first, ...others]) => {
    const quantity = await readQuantityAfter([first, ...others], writer =>
      writer.update('supplyAdjustment', first.id, { quantity: 7 }),
    );
    expect(quantity).toBe(replayAdjustments([{ ...first, hundredths: 700 }, ...others]));
  }));
