import { formatPhone } from '@foilio/domain/phone';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { Badge } from '../../ui/components/Badge';
import { ListRow } from '../../ui/components/ListRow';
import { hasAllergy } from './allergies';
import { AllergyBadge } from './AllergyBadge';
import { ClientAvatar } from './ClientAvatar';
import type { ClientListItem } from './clientList.repository';
import { useFormatVisitDate } from './useFormatVisitDate';

interface ClientListProps extends Omit<FlashListProps<ClientListItem>, 'renderItem'> {
  /** The list returns to its top when this changes. */
  resultKey: string;
  onPressClient: (client: ClientListItem) => void;
}

export function ClientList({ resultKey, onPressClient, ...listProps }: ClientListProps) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const formatVisitDate = useFormatVisitDate();
  const list = useRef<FlashListRef<ClientListItem>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultKey]);

  function describeClient({ lastVisitAt, lastService, phone }: ClientListItem): string {
    if (!lastVisitAt) {
      const noVisitsText = t('clients.list.noVisits');
      return phone ? `${noVisitsText} · ${formatPhone(phone, country)}` : noVisitsText;
    }
    return `${lastService || t('clients.visits.untitled')} · ${formatVisitDate(lastVisitAt)}`;
  }

  function renderBadge(client: ClientListItem) {
    if (hasAllergy(client) || client.needsAllergyReview) return <AllergyBadge client={client} />;
    return client.isRebookDue && <Badge tone="warning" label={t('clients.list.rebookDue')} />;
  }

  return (
    <FlashList
      ref={list}
      keyExtractor={client => client.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      {...listProps}
      renderItem={({ item: client }) => (
        <ListRow
          title={client.name}
          subtitle={describeClient(client)}
          leading={<ClientAvatar client={client} />}
          trailing={renderBadge(client)}
          onPress={() => onPressClient(client)}
        />
      )}
    />
  );
}
