import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../../core/query/useWriteMutation';
import { useFormatters } from '../../../core/session/useStylist';
import { ActionSheet, type SheetAction } from '../../../ui/overlays/ActionSheet';
import { askConfirmation } from '../../../ui/overlays/confirmation';
import { showToast } from '../../../ui/overlays/toast';
import { getClientName } from '../getClientName';
import { deleteAppointments } from '../series.repository';
import type { AppointmentDetail } from './loadAppointmentDetail';

const STATUS_ACTIONS = [
  { status: 'completed', icon: 'check' },
  { status: 'noShow', icon: 'account-off-outline' },
  { status: 'cancelled', icon: 'calendar-remove-outline' },
  { status: 'booked', icon: 'restore' },
] as const;

interface AppointmentActionSheetProps {
  detail: AppointmentDetail;
  isOnLaterDate: boolean;
  isVisible: boolean;
  onClose: () => void;
  onChangeStatus: (status: Appointment['status']) => void;
}

export function AppointmentActionSheet({
  detail: { appointment, visitId, laterRepeatIds },
  isOnLaterDate,
  onChangeStatus,
  ...sheetProps
}: AppointmentActionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const deletion = useWriteMutation(deleteAppointments);

  async function confirmDeletion(ids: string[]): Promise<void> {
    const count = ids.length;
    const message = t('appointments.delete.message', {
      count,
      name: getClientName(appointment),
      dateTime: formatDateTime(appointment.start),
    });
    const isConfirmed = await askConfirmation({
      title: t('appointments.delete.title', { count }),
      message: visitId ? `${message} ${t('appointments.delete.visitStays')}` : message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(ids, {
      onSuccess() {
        showToast(t('appointments.delete.done', { count }));
        navigation.goBack();
      },
    });
  }

  function isStatusAllowed(status: Appointment['status']): boolean {
    if (status === appointment.status) return false;
    // A checked-out appointment stays completed for as long as its visit exists.
    if (visitId !== null) return status === 'completed';
    return !isOnLaterDate || status === 'booked' || status === 'cancelled';
  }

  const actions: SheetAction[] = STATUS_ACTIONS.filter(({ status }) => isStatusAllowed(status)).map(
    ({ status, icon }) => ({
      label: t(`appointments.setStatus.${status}`),
      icon,
      onPress: () => onChangeStatus(status),
    }),
  );
  actions.push({
    label: t('appointments.delete.action'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => void confirmDeletion([appointment.id]),
  });
  if (laterRepeatIds.length > 0) {
    actions.push({
      label: t('appointments.delete.seriesAction', { count: laterRepeatIds.length }),
      icon: 'repeat-off',
      isDestructive: true,
      onPress: () => void confirmDeletion([appointment.id, ...laterRepeatIds]),
    });
  }
  return <ActionSheet {...sheetProps} title={getClientName(appointment)} actions={actions} />;
}
