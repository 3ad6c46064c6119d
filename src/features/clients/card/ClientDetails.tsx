import { formatBirthday } from '@foilio/domain/formatBirthday';
import { formatPhone } from '@foilio/domain/phone';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../../core/session/useStylist';
import { Card } from '../../../ui/components/Card';
import type { IconName } from '../../../ui/components/Icon';
import { IconCircle } from '../../../ui/components/IconCircle';
import { ListRow } from '../../../ui/components/ListRow';
import { Section } from '../../../ui/components/Section';
import type { ClientCard } from '../clientCard.repository';
import { SectionPlaceholder } from '../SectionPlaceholder';
import { useContactClient } from './useContactClient';

interface Detail {
  icon: IconName;
  label: string;
  value: string;
  onPress?: () => void;
}

interface ClientDetailsProps {
  card: ClientCard;
  onEdit: () => void;
  onPressClient: (clientId: string) => void;
}

export function ClientDetails({ card, onEdit, onPressClient }: ClientDetailsProps) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const { startCall, sendEmail } = useContactClient();
  const { referrer } = card;
  const { phone, email, birthDay } = card.client;

  const details: Detail[] = [];
  if (phone) {
    details.push({
      icon: 'phone-outline',
      label: t('clients.form.phone'),
      value: formatPhone(phone, country),
      onPress: () => startCall(phone),
    });
  }
  if (email) {
    details.push({
      icon: 'email-outline',
      label: t('clients.form.email'),
      value: email,
      onPress: () => sendEmail(email),
    });
  }
  if (birthDay !== null) {
    details.push({
      icon: 'cake-variant-outline',
      label: t('clients.form.birthday'),
      value: formatBirthday(card.client),
    });
  }
  if (referrer) {
    details.push({
      icon: 'account-heart-outline',
      label: t('clients.form.referredBy'),
      value: referrer.name,
      onPress: () => onPressClient(referrer.id),
    });
  }

  return (
    <Section
      title={t('clients.card.details')}
      action={{ label: t('clients.card.editDetails'), onPress: onEdit }}
    >
      {details.length === 0 ? (
        <SectionPlaceholder
          icon="card-account-phone-outline"
          message={t('clients.card.detailsEmpty')}
        />
      ) : (
        <Card variant="list">
          {details.map(({ icon, label, value, onPress }, index) => (
            <ListRow
              key={label}
              title={value}
              subtitle={label}
              leading={<IconCircle icon={icon} />}
              hasDivider={index < details.length - 1}
              onPress={onPress}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
