import { formatShortDate } from '@foilio/domain/formatters';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../core/session/useNow';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { Icon } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { usePaymentMethodLabel } from '../money/PaymentMethodField';
import { PostPhoto } from '../photos/PostPhoto';
import type { VisitHistoryItem } from './visitHistory.repository';

export const VisitRow = memo(function VisitRow({
  visit,
  hasDivider,
}: {
  visit: VisitHistoryItem;
  hasDivider?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { timeZone } = useStylist();
  const today = useToday();
  const getMethodLabel = usePaymentMethodLabel();
  const { method, tipCents, photoId, photoUrl } = visit;
  const details = [
    formatShortDate(toLocalDate(visit.date, timeZone), today),
    method && getMethodLabel(method),
    tipCents && t('clients.visits.tipAmount', { amount: formatPrice(tipCents) }),
  ];

  return (
    <ListRow
      title={visit.service || t('clients.visits.untitled')}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <View style={styles.thumbnail}>
          <Icon name="content-cut" size={20} color="textMuted" />
          {photoId || photoUrl ? (
            <PostPhoto
              photoId={photoId}
              url={photoUrl}
              size="thumbnail"
              fallback={null}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
      }
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatPrice(visit.priceChargedCents)}
        </Text>
      }
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('VisitLog', { visitId: visit.id })}
    />
  );
});

const useStyles = createStyles(colors => ({
  thumbnail: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
}));
