import { randomUUID } from 'node:crypto';
import { openOfflineSession } from '../../../../test/support/testSession';
import { deletePayment, saveExpense, savePayment } from '../transactions.repository';

const PAYMENT = {
  clientId: null,
  date: '2027-04-13',
  amountCents: 8500,
  tipCents: 0,
  method: 'card',
};

let session;
beforeEach(async () => {
  session = await openOfflineSession();
});
afterEach(() => session.close());

test('editing a payment keeps a field that changed after the form opened', async () => {
  const baseline = await session.write(writer => savePayment(writer, PAYMENT, null));
  await session.write(writer => writer.update('payment', baseline.id, { method: 'cash' }));
  const saved = await session.write(writer =>
    savePayment(writer, { ...PAYMENT, amountCents: 9000 }, baseline),
  );
  expect(saved).toMatchObject({ amountCents: 9000, method: 'cash' });
});

test.each([
  ['edited', (writer, payment) => savePayment(writer, { ...PAYMENT, amountCents: 1 }, payment)],
  ['deleted', deletePayment],
])('the payment of a visit cannot be %s on its own', async (_title, changePayment) => {
  const payment = await session.write(writer =>
    writer.create('payment', { ...PAYMENT, visitId: randomUUID() }),
  );
  await expect(session.write(writer => changePayment(writer, payment))).rejects.toThrow(
    'only through its visit',
  );
});

test('only a rent expense keeps isExtraRent', async () => {
  const input = {
    date: '2027-04-13',
    amountCents: 1,
    category: 'tools',
    isExtraRent: true,
    note: '',
  };
  const expense = await session.write(writer => saveExpense(writer, input, null));
  expect(expense.isExtraRent).toBe(false);
});
