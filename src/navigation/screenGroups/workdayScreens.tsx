import { BookingRequestsScreen } from '../../screens/bookingRequests/BookingRequestsScreen';
import { TimeOffEditScreen } from '../../screens/hours/TimeOffEditScreen';
import { WorkingDayEditScreen } from '../../screens/hours/WorkingDayEditScreen';
import { WorkingHoursScreen } from '../../screens/hours/WorkingHoursScreen';
import { MessageTemplateScreen } from '../../screens/messages/MessageTemplateScreen';
import { RemindersScreen } from '../../screens/messages/RemindersScreen';
import { ServiceEditScreen } from '../../screens/services/ServiceEditScreen';
import { ServicesScreen } from '../../screens/services/ServicesScreen';
import { StarterServicesScreen } from '../../screens/services/StarterServicesScreen';
import { FORM_OPTIONS, RootStack } from '../RootStack';

export const workdayScreens = (
  <>
    <RootStack.Screen name="BookingRequests" getComponent={() => BookingRequestsScreen} />
    <RootStack.Screen name="Services" getComponent={() => ServicesScreen} />
    <RootStack.Screen
      name="ServiceEdit"
      getComponent={() => ServiceEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen
      name="StarterServices"
      getComponent={() => StarterServicesScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="WorkingHours" getComponent={() => WorkingHoursScreen} />
    <RootStack.Screen
      name="WorkingDayEdit"
      getComponent={() => WorkingDayEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen
      name="TimeOffEdit"
      getComponent={() => TimeOffEditScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen
      name="MessageTemplate"
      getComponent={() => MessageTemplateScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="Reminders" getComponent={() => RemindersScreen} />
  </>
);
