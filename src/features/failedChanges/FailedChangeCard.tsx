import type { EntityName } from '@foilio/domain/entities/entities';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useFormatters } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import type { IconName } from '../../ui/components/Icon';
import { IconButton } from '../../ui/components/IconButton';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { showToast } from '../../ui/overlays/toast';
import { describeFailedChange } from './describeFailedChange';
import {
  discardFailedChange,
  retryFailedChange,
  type FailedChange,
} from './failedChanges.repository';
import { openRecordEditor } from './openRecordEditor';

const ENTITY_ICONS: Record<EntityName, IconName> = {
  stylist: 'storefront-outline',
  client: 'account-outline',
  pinnedReminder: 'pin-outline',
  formula: 'flask-outline',
  visit: 'content-cut',
  appointment: 'calendar-outline',
  bookingRequest: 'inbox-arrow-down-outline',
  post: 'image-outline',
  payment: 'cash',
  expense: 'receipt-text-outline',
  supplyItem: 'package-variant',
  supplyAdjustment: 'package-variant',
  service: 'content-cut',
  timeOff: 'beach',
  rentRate: 'seat-outline',
};

interface FailedChangeCardProps {
  change: FailedChange;
  onRestore: (change: FailedChange) => void;
}

export function FailedChangeCard({ change, onRestore }: FailedChangeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, subtitle, reason } = describeFailedChange(change, useFormatters());
  const retry = useWriteMutation(retryFailedChange);
  const discard = useWriteMutation(discardFailedChange);

  const createLabel = (action: string) => t('sync.failed.actionLabel', { action, title });
  const createButtonProps = (label: string) => ({
    label,
    accessibilityLabel: createLabel(label),
    isSmall: true,
    isFlexible: true,
  });

  function retryChange(): void {
    retry.mutate(change);
    showToast(t('sync.failed.retryQueued'));
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.failed.discardTitle'),
      message: t(`sync.failed.discardMessages.${change.kind}`, { title }),
      confirmLabel: t('sync.failed.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(change);
  }

  return (
    <Card>
      <Row>
        <IconCircle icon={ENTITY_ICONS[change.entity]} tone="warning" />
        <Column isFlexible style={styles.heading}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        <IconButton
          icon="trash-can-outline"
          label={createLabel(t('sync.failed.discard'))}
          onPress={() => void confirmDiscard()}
        />
      </Row>
      <Text color="textMuted">{reason}</Text>
      <Row align="stretch">
        {change.kind === 'overridden' ? (
          <Button
            {...createButtonProps(t('sync.failed.restore'))}
            icon="backup-restore"
            onPress={() => onRestore(change)}
          />
        ) : (
          <>
            <Button
              {...createButtonProps(t('sync.failed.fix'))}
              icon="pencil-outline"
              onPress={() => openRecordEditor(navigation, change)}
            />
            <Button
              {...createButtonProps(t('common.retry'))}
              variant="secondary"
              onPress={retryChange}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
