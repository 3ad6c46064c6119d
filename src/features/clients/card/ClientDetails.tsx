import { formatPhone } from '@foilio/domain/phone';
import { createLocalDate, formatLocalDate } from '@foilio/domain/time/localDate';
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

const LEAP_YEAR = 2000;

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
  const { phone, email, birthDay, birthMonth, birthYear } = card.client;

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
  if (birthMonth && birthDay) {
    const birthDate = createLocalDate(birthYear ?? LEAP_YEAR, birthMonth, birthDay);
    details.push({
      icon: 'cake-variant-outline',
      label: t('clients.form.birthday'),
      value: formatLocalDate(birthDate, birthYear ? 'MMMM D, YYYY' : 'MMMM D'),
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
