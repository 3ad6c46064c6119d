import { EXPENSE_CATEGORIES, RENT_PERIODS } from '@foilio/domain/entities/money';
import { getYearPeriod } from '@foilio/domain/money/period';
import { addMinutes } from '@foilio/domain/time/instant';
import { addDays } from '@foilio/domain/time/localDate';
import fc from 'fast-check';
import { openOfflineSession } from '../../../../test/support/testSession';
import { readAnnualStatement } from '../statement.repository';
import { getStatementAmounts, STATEMENT_LINES } from '../statementLines';

const cents = fc.integer({ min: 0, max: 500_000 });
// Dates reach past both ends of 2027, and instants cluster at month boundaries.
const date = fc.integer({ min: -20, max: 385 }).map(dayCount => addDays('2027-01-01', dayCount));
const instant = fc
  .tuple(fc.integer({ min: 0, max: 12 }), fc.integer({ min: -900, max: 900 }))
  .map(([month, minuteCount]) =>
    addMinutes(new Date(Date.UTC(2027, month)).toISOString(), minuteCount),
  );

const recordsArbitrary = fc.record({
  payment: fc.array(
    fc.tuple(date, cents, cents).map(([date, priceCents, tipCents]) => ({
      date,
      amountCents: priceCents + tipCents,
      tipCents,
    })),
    { minLength: 5, maxLength: 30 },
  ),
  expense: fc.array(
    fc.record({
      date,
      amountCents: cents,
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      isExtraRent: fc.boolean(),
    }),
    { minLength: 10, maxLength: 30 },
  ),
  visit: fc.array(fc.record({ date: instant, productCostCents: cents }), { minLength: 5 }),
  rentRate: fc.array(
    fc.record({
      effectiveDate: date,
      amountCents: cents,
      period: fc.constantFrom(...RENT_PERIODS),
    }),
    { maxLength: 4 },
  ),
});
const timeZoneArbitrary = fc.constantFrom('America/Chicago', 'Pacific/Auckland', 'Asia/Kolkata');

async function readStatement(inputsByEntity, timeZone, today) {
  const session = await openOfflineSession();
  await session.write(async writer => {
    for (const [entity, inputs] of Object.entries(inputsByEntity)) {
      await writer.createMany(
        entity,
        inputs.map(input => ({ input })),
      );
    }
  });
  const statement = await readAnnualStatement(
    session.database,
    getYearPeriod(2027, today),
    timeZone,
  );
  await session.close();
  return statement;
}

test('the months of every line sum to the year, to the cent', async () => {
  const property = fc.asyncProperty(
    recordsArbitrary,
    timeZoneArbitrary,
    date,
    async (records, timeZone, today) => {
      const { months, total } = await readStatement(records, timeZone, today);
      const monthAmounts = months.map(month => getStatementAmounts(month.report));
      const sums = STATEMENT_LINES.map(line => [
        line,
        monthAmounts.reduce((sum, amounts) => sum + amounts[line], 0),
      ]);
      expect(Object.fromEntries(sums)).toEqual(getStatementAmounts(total));
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test('the expense lines sum to the total expenses', async () => {
  const property = fc.asyncProperty(recordsArbitrary, async records => {
    const { total } = await readStatement(records, 'America/Chicago', '2028-01-15');
    const { sales, tips, revenue, costs, profit, ...expenseAmounts } = getStatementAmounts(total);
    expect(Object.values(expenseAmounts).reduce((sum, amount) => sum + amount)).toBe(costs);
  });
  await fc.assert(property, { seed: 6, numRuns: 15 });
});
