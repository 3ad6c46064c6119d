import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import { formatShortDate } from '@foilio/domain/formatters';
import { formatPhone } from '@foilio/domain/phone';
import { countMinutesBetween } from '@foilio/domain/time/instant';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { AllergyBadge } from '../clients/AllergyBadge';
import { useSendText } from '../messages/useSendText';
import { useSmsBody } from '../messages/useSmsBody';
import type { RequestListItem } from './bookingRequests.repository';

function useRequestAge({ createdAt }: BookingRequest): string {
  const { t } = useTranslation();
  const { timeZone } = useStylist();
  const now = useNow();
  const minuteCount = Math.floor(countMinutesBetween(createdAt, now));
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('today.requests.received.justNow');
  if (hourCount < 1) return t('today.requests.received.minutes', { count: minuteCount });
  if (hourCount < 24) return t('today.requests.received.hours', { count: hourCount });
  return formatShortDate(toLocalDate(createdAt, timeZone), toLocalDate(now, timeZone));
}

export function VisitorHeader({
  item: { request, clientsWithSamePhone },
}: {
  item: RequestListItem;
}) {
  const { t } = useTranslation();
  const { country } = useStylist();
  const age = useRequestAge(request);
  const sendText = useSendText();
  const createSmsBody = useSmsBody();
  const { name, phone } = request;

  return (
    <Row align="flex-start">
      <View style={styles.visitor}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          selectable
        >{`${formatPhone(phone, country)} · ${age}`}</Text>
        {clientsWithSamePhone.map(client => (
          <Row key={client.id} gap="xs" style={styles.samePhone}>
            <Text
              variant="caption"
              color="accentText"
              numberOfLines={2}
              style={styles.samePhoneText}
            >
              {t('today.requests.samePhone', { name: client.name })}
            </Text>
            <AllergyBadge client={client} />
          </Row>
        ))}
      </View>
      <IconButton
        icon="message-text-outline"
        label={t('today.requests.reply', { name })}
        onPress={() => void sendText(phone, createSmsBody('requestReply', name))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  visitor: { flex: 1 },
  samePhone: { flexWrap: 'wrap', rowGap: 2 },
  samePhoneText: { flexShrink: 1 },
});
