import { ClientCardScreen } from '../../screens/clients/ClientCardScreen';
import { ClientEditScreen } from '../../screens/clients/ClientEditScreen';
import { FormulaEditScreen } from '../../screens/clients/FormulaEditScreen';
import { VisitHistoryScreen } from '../../screens/clients/VisitHistoryScreen';
import { VisitLogScreen } from '../../screens/clients/VisitLogScreen';
import { FORM_OPTIONS, RootStack } from '../RootStack';

export const clientScreens = (
  <>
    <RootStack.Screen name="ClientCard" getComponent={() => ClientCardScreen} />
    <RootStack.Screen
      name="ClientEdit"
      getComponent={() => ClientEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen
      name="FormulaEdit"
      getComponent={() => FormulaEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="VisitLog" getComponent={() => VisitLogScreen} options={FORM_OPTIONS} />
    <RootStack.Screen name="VisitHistory" getComponent={() => VisitHistoryScreen} />
  </>
);
