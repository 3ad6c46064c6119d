import type { Post } from '@foilio/domain/entities/post';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters, useStylist } from '../../core/session/useStylist';
import { Card } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { StatusBadge } from '../appointments/StatusBadge';
import { PostPhoto } from '../photos/PostPhoto';
import type { RequestListItem } from './bookingRequests.repository';
import { VisitorHeader } from './VisitorHeader';

/** Shows the appointment's time once there is one, because it can differ from the request's. */
function RequestedTime({ item: { request, appointment } }: { item: RequestListItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useStylist();
  const { formatTime, formatDateTime } = useFormatters();
  const start = appointment?.start ?? request.preferredStart;
  const date = toLocalDate(start, timeZone);
  return (
    <ListRow
      title={t('today.requests.weekdayTime', {
        weekday: formatLocalDate(date, 'dddd'),
        time: formatTime(start),
      })}
      subtitle={
        start === request.preferredStart
          ? request.service
          : `${request.service} · ${t('today.requests.originalTime', { dateTime: formatDateTime(request.preferredStart) })}`
      }
      leading={
        <View style={styles.dateTile}>
          <Text variant="overline" color="accentText">
            {formatLocalDate(date, 'MMM')}
          </Text>
          <Text variant="title" color="accentText">
            {formatLocalDate(date, 'D')}
          </Text>
        </View>
      }
      trailing={
        appointment &&
        appointment.status !== 'booked' && <StatusBadge status={appointment.status} />
      }
      hasDivider={false}
    />
  );
}

function RequestedPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.divider}>
      <ListRow
        title={post.caption || t('today.requests.untitledPost')}
        subtitle={t('today.requests.fromPost')}
        leading={
          <PostPhoto
            photoId={post.afterPhotoId}
            url={post.afterUrl}
            size="thumbnail"
            style={styles.photo}
          />
        }
        hasChevron
        hasDivider={false}
        onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      />
    </View>
  );
}

/** `children` are the notices and buttons for the request's status. */
export function RequestCard({ item, children }: { item: RequestListItem; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { request, post } = item;

  return (
    <Card style={styles.card}>
      <VisitorHeader item={item} />
      <View style={styles.details}>
        <RequestedTime item={item} />
        {post && <RequestedPost post={post} />}
      </View>
      {request.message ? (
        <Text selectable>{t('today.requests.quote', { message: request.message })}</Text>
      ) : null}
      {children}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { marginTop: spacing.sm },
  details: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  dateTile: {
    minWidth: 48,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: 2,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentSurface,
  },
  photo: { width: 48, height: 60, borderRadius: radii.thumbnail },
}));
