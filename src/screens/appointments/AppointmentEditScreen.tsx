import { AppointmentForm } from '../../features/appointments/form/AppointmentForm';
import { useAppointmentDraft } from '../../features/appointments/form/useAppointmentDraft';
import { useServices } from '../../features/services/useServices';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';

export function AppointmentEditScreen({ route }: ScreenProps<'AppointmentEdit'>) {
  const draft = useAppointmentDraft(route.params ?? {});
  const services = useServices();
  if (!draft || !services) return <RecordFallbackScreen isLoading={draft !== null} />;
  return <AppointmentForm draft={draft} services={services} />;
}
