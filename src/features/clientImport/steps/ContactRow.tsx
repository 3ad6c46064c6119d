import { formatPhone, parsePhone } from '@foilio/domain/phone';
import type { DeviceContact } from '../../../core/device/importSources.types';
import { useStylist } from '../../../core/session/useStylist';
import { Avatar } from '../../../ui/components/Avatar';
import { Icon } from '../../../ui/components/Icon';
import { ListRow } from '../../../ui/components/ListRow';
import { Touchable } from '../../../ui/components/Touchable';

interface ContactRowProps {
  contact: DeviceContact;
  isSelected: boolean;
  onToggle: () => void;
}

export function ContactRow({ contact, isSelected, onToggle }: ContactRowProps) {
  const { country } = useStylist();
  const [phoneText] = contact.phones;
  const phone = parsePhone(phoneText ?? '', country);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        title={contact.name}
        subtitle={phone ? formatPhone(phone, country) : (phoneText ?? contact.emails[0])}
        leading={<Avatar name={contact.name} />}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={26}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
      />
    </Touchable>
  );
}
