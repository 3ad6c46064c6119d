import type { Service } from '@foilio/domain/entities/scheduling';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { Touchable } from '../../ui/components/Touchable';
import { describeService } from './describeService';
import { ServicePrice } from './ServicePrice';

interface StarterServiceRowProps {
  service: Omit<Service, 'id' | 'isPublic' | 'createdAt' | 'updatedAt'>;
  isSelected: boolean;
  isOnMenu: boolean;
  hasDivider: boolean;
  onToggle: () => void;
}

export function StarterServiceRow({
  service,
  isSelected,
  isOnMenu,
  hasDivider,
  onToggle,
}: StarterServiceRowProps) {
  const { t } = useTranslation();
  const isChecked = isSelected || isOnMenu;
  return (
    <Touchable role="checkbox" aria-checked={isChecked} disabled={isOnMenu} onPress={onToggle}>
      <ListRow
        title={service.name}
        subtitle={isOnMenu ? t('today.services.starter.onMenu') : describeService(service)}
        leading={
          <Icon
            name={isChecked ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isChecked ? 'primary' : 'textMuted'}
          />
        }
        trailing={
          service.priceCents !== null &&
          !isOnMenu && <ServicePrice priceCents={service.priceCents} />
        }
        hasDivider={hasDivider}
      />
    </Touchable>
  );
}
