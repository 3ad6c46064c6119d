import type { NavigationProp } from '@react-navigation/native';
import type { RootRoutes } from '../../navigation/routes/root.routes';
import type { FailedChange } from './failedChanges.repository';

export function openRecordEditor(
  { navigate }: Pick<NavigationProp<RootRoutes>, 'navigate'>,
  { entity, id, fields }: FailedChange,
): void {
  switch (entity) {
    case 'stylist':
      return navigate('BusinessProfile');
    case 'client':
      return navigate('ClientEdit', { clientId: id });
    case 'pinnedReminder':
      return navigate('ClientCard', { clientId: fields.clientId });
    case 'formula':
      return navigate('FormulaEdit', { clientId: fields.clientId, formulaId: id });
    case 'visit':
      return navigate('VisitLog', { visitId: id });
    case 'appointment':
      return navigate('AppointmentEdit', { appointmentId: id });
    case 'bookingRequest':
      return navigate('BookingRequests');
    case 'post':
      return navigate('PostEdit', { postId: id });
    case 'payment':
      return fields.visitId
        ? navigate('VisitLog', { visitId: fields.visitId })
        : navigate('PaymentEdit', { paymentId: id });
    case 'expense':
      return navigate('ExpenseEdit', { expenseId: id });
    case 'supplyItem':
      return navigate('SupplyEdit', { supplyItemId: id });
    case 'supplyAdjustment':
      return navigate('SupplyEdit', { supplyItemId: fields.supplyItemId });
    case 'service':
      return navigate('ServiceEdit', { serviceId: id });
    case 'timeOff':
      return navigate('TimeOffEdit', { timeOffId: id });
    case 'rentRate':
      return navigate('RentRateEdit', { rentRateId: id });
  }
}
