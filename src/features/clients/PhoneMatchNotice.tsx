import { parsePhone } from '@foilio/domain/phone';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useStylist } from '../../core/session/useStylist';
import { Banner } from '../../ui/components/Banner';
import { CLIENT_SUMMARY_TABLES, findClientsByPhone } from './clientSummary';

const MAX_SUGGESTION_COUNT = 3;

interface PhoneMatchNoticeProps {
  phoneText: string;
  excludedClientId?: string;
  onPressClient: (clientId: string) => void;
}

/** Suggests the clients who already have the typed number. It never blocks a save. */
export function PhoneMatchNotice({
  phoneText,
  excludedClientId,
  onPressClient,
}: PhoneMatchNoticeProps) {
  const { t } = useTranslation();
  const phone = parsePhone(phoneText, useStylist().country);
  const clients = useLocalQuery({
    queryKey: ['clientPhoneMatches', phone],
    tables: CLIENT_SUMMARY_TABLES,
    read: async database => (phone ? findClientsByPhone(database, phone) : []),
  });

  return clients
    ?.filter(client => client.id !== excludedClientId)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name }) => (
      <Banner
        key={id}
        tone="accent"
        icon="account-search-outline"
        message={t('clients.form.phoneMatch', { name })}
        onPress={() => onPressClient(id)}
      />
    ));
}
