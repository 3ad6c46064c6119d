import { AppointmentDetailScreen } from '../../screens/appointments/AppointmentDetailScreen';
import { AppointmentEditScreen } from '../../screens/appointments/AppointmentEditScreen';
import { FORM_OPTIONS, RootStack } from '../RootStack';

export const appointmentScreens = (
  <>
    <RootStack.Screen name="AppointmentDetail" getComponent={() => AppointmentDetailScreen} />
    <RootStack.Screen
      name="AppointmentEdit"
      getComponent={() => AppointmentEditScreen}
      options={FORM_OPTIONS}
    />
  </>
);
