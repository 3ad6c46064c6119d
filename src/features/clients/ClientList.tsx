import { formatPhone } from '@foilio/domain/phone';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStylist } from '../../core/session/useStylist';
import { VirtualList } from '../../ui/components/VirtualList';
import type { ClientListItem } from './clientList.repository';
import { ClientListRow } from './ClientListRow';
import { useFormatVisitDate } from './useFormatVisitDate';

interface ClientListProps extends Omit<FlashListProps<ClientListItem>, 'renderItem'> {
  /** The list returns to its top when this changes. */
  resultKey: string;
  /** While this keeps its identity, only the rows that changed render again. */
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

  return (
    <VirtualList
      ref={list}
      keyExtractor={client => client.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      {...listProps}
      renderItem={({ item: client }) => (
        <ClientListRow client={client} subtitle={describeClient(client)} onPress={onPressClient} />
      )}
    />
  );
}
