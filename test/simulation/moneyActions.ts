import {
  deletePayment,
  saveExpense,
  savePayment,
} from '../../src/features/money/transactions.repository';
import { saveRentRate } from '../../src/features/rent/rent.repository';
import {
  createSupply,
  deleteSupply,
  findSupply,
  setStockCount,
  stepStock,
  updateSupply,
} from '../../src/features/supplies/supplies.repository';
import {
  createDeleteAction,
  createRecordAction,
  pickItem,
  type ActionContext,
} from './ActionContext';

const DATE = '2027-04-13';

const getPayment = (choice: number) => ({
  clientId: null,
  date: DATE,
  amountCents: 10 * choice,
  tipCents: pickItem([0, choice], choice),
  method: 'card' as const,
});

const getExpense = (choice: number) => ({
  date: DATE,
  amountCents: choice,
  category: pickItem(['products', 'tools'] as const, choice),
  isExtraRent: false,
  note: '',
});

const getRentTerms = (choice: number) => ({
  effectiveDate: `2027-0${1 + (choice % 9)}-01`,
  amountCents: 100 * choice,
  period: pickItem(['week', 'month'] as const, choice),
});

export const MONEY_ACTIONS = {
  createPayment: ({ session, choice }: ActionContext) =>
    session.write(writer => savePayment(writer, getPayment(choice), null)),
  editPayment: createRecordAction('payment', async ({ session, choice }, payment) => {
    if (payment.visitId) return;
    await session.write(writer => savePayment(writer, getPayment(choice), payment));
  }),
  deletePayment: createRecordAction('payment', async ({ session }, payment) => {
    if (!payment.visitId) await session.write(writer => deletePayment(writer, payment));
  }),

  createExpense: ({ session, choice }: ActionContext) =>
    session.write(writer => saveExpense(writer, getExpense(choice), null)),
  editExpense: createRecordAction('expense', ({ session, choice }, baseline) =>
    session.write(writer => saveExpense(writer, getExpense(choice), baseline)),
  ),
  deleteExpense: createDeleteAction('expense'),

  createRentRate: ({ session, choice }: ActionContext) =>
    session.write(writer => saveRentRate(writer, getRentTerms(choice), null)),
  editRentRate: createRecordAction('rentRate', ({ session, choice }, baseline) =>
    session.write(writer => saveRentRate(writer, getRentTerms(choice), baseline)),
  ),
  deleteRentRate: createDeleteAction('rentRate'),

  createSupply: ({ session, uniqueText }: ActionContext) =>
    session.write(writer =>
      createSupply(writer, { name: uniqueText, category: 'color', unit: 'tube', quantity: 2 }),
    ),
  editSupply: createRecordAction('supplyItem', ({ session, uniqueText }, { id }) =>
    session.write(async writer => {
      const supply = await findSupply(writer, id);
      const { category, unit, quantity } = supply;
      await updateSupply(writer, supply, { name: uniqueText, category, unit, quantity });
    }),
  ),
  decreaseStock: createRecordAction('supplyItem', ({ session, choice }, { id }) =>
    session.write(writer => stepStock(writer, id, pickItem([-1, -2.5], choice))),
  ),
  increaseStock: createRecordAction('supplyItem', ({ session }, { id }) =>
    session.write(writer => stepStock(writer, id, 1)),
  ),
  countStock: createRecordAction('supplyItem', ({ session, choice }, { id }) =>
    session.write(writer => setStockCount(writer, id, choice % 5)),
  ),
  deleteSupply: createRecordAction('supplyItem', ({ session }, { id }) =>
    session.write(writer => deleteSupply(writer, id)),
  ),
};
