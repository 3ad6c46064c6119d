import type { Appointment } from '@foilio/domain/entities/scheduling';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/components/Badge';

const STATUS_APPEARANCES = {
  booked: { tone: 'accent', icon: 'calendar-blank-outline' },
  completed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  noShow: { tone: 'warning', icon: 'account-off-outline' },
} as const;

export function StatusBadge({ status }: Pick<Appointment, 'status'>) {
  const { t } = useTranslation();
  return <Badge label={t(`appointments.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
