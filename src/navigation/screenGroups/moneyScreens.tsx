import { AnnualStatementScreen } from '../../screens/money/AnnualStatementScreen';
import { ChairRentScreen } from '../../screens/money/ChairRentScreen';
import { ExpenseEditScreen } from '../../screens/money/ExpenseEditScreen';
import { MoneyScreen } from '../../screens/money/MoneyScreen';
import { MoneyRecordsScreen } from '../../screens/money/MoneyRecordsScreen';
import { PaymentEditScreen } from '../../screens/money/PaymentEditScreen';
import { RentRateEditScreen } from '../../screens/money/RentRateEditScreen';
import { StatementPreviewScreen } from '../../screens/money/StatementPreviewScreen';
import { ReorderListScreen } from '../../screens/supplies/ReorderListScreen';
import { SuppliesScreen } from '../../screens/supplies/SuppliesScreen';
import { SupplyEditScreen } from '../../screens/supplies/SupplyEditScreen';
import { SupplyPresetsScreen } from '../../screens/supplies/SupplyPresetsScreen';
import { FORM_OPTIONS, RootStack } from '../RootStack';

export const moneyScreens = (
  <>
    <RootStack.Screen name="Money" getComponent={() => MoneyScreen} />
    <RootStack.Screen name="MoneyRecords" getComponent={() => MoneyRecordsScreen} />
    <RootStack.Screen
      name="PaymentEdit"
      getComponent={() => PaymentEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen
      name="ExpenseEdit"
      getComponent={() => ExpenseEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="ChairRent" getComponent={() => ChairRentScreen} />
    <RootStack.Screen
      name="RentRateEdit"
      getComponent={() => RentRateEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="AnnualStatement" getComponent={() => AnnualStatementScreen} />
    <RootStack.Screen name="StatementPreview" getComponent={() => StatementPreviewScreen} />
    <RootStack.Screen name="Supplies" getComponent={() => SuppliesScreen} />
    <RootStack.Screen
      name="SupplyPresets"
      getComponent={() => SupplyPresetsScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen
      name="SupplyEdit"
      getComponent={() => SupplyEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="ReorderList" getComponent={() => ReorderListScreen} />
  </>
);
