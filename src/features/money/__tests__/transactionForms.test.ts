import { createPaymentFormSchema } from '../transactionForms';

function parsePaymentForm(amount, tip) {
  const values = { amount, tip, date: '2027-04-13', method: 'card', clientId: null };
  return createPaymentFormSchema('.').safeParse(values);
}

test('amountCents includes the tip', () => {
  expect(parsePaymentForm('85,50', '15').data).toMatchObject({
    amountCents: 10050,
    tipCents: 1500,
  });
});

test('an empty tip is 0', () => {
  expect(parsePaymentForm('85', '').data).toMatchObject({ amountCents: 8500, tipCents: 0 });
});

test('an empty amount is an error on its field', () => {
  expect(parsePaymentForm('', '').error.issues).toMatchObject([{ path: ['amount'] }]);
});

test('a tip that takes the total past the maximum is an error on the amount', () => {
  expect(parsePaymentForm('999999999', '5').error.issues).toMatchObject([
    { path: ['amount'], message: 'That amount is too large.' },
  ]);
});
