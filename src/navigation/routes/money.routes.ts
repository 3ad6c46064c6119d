export type MoneyRoutes = {
  Money: undefined;
  PaymentEdit: { paymentId?: string } | undefined;
  ExpenseEdit: { expenseId?: string } | undefined;
  ChairRent: undefined;
  Supplies: undefined;
  SupplyEdit: { supplyItemId?: string } | undefined;
  ReorderList: undefined;
};
