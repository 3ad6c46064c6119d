import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { listRecords } from '../../core/database/readRecords';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { Icon } from '../../ui/components/Icon';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Field } from '../../ui/forms/Field';
import { createStyles } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { describeAllergies } from './allergies';
import { AllergyBadge } from './AllergyBadge';
import { ClientAvatar } from './ClientAvatar';
import { ClientPickerSheet } from './ClientPickerSheet';
import { useClientSummary } from './useClientSummary';
import { useFormatVisitDate } from './useFormatVisitDate';

const AVATAR_SIZE = 44;

interface ClientPickerFieldProps {
  label: string;
  clientId: string | null;
  onChange: (clientId: string | null) => void;
  placeholder?: string;
  error?: string;
  /** Offers to clear the choice. */
  isOptional?: boolean;
  /** Offers to add a client by name and phone. */
  canAddClient?: boolean;
  excludedClientId?: string;
}

function LastVisitCaption({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const formatVisitDate = useFormatVisitDate();
  const visits = useLocalQuery({
    queryKey: ['clientLastVisit', clientId],
    tables: ['visit'],
    read: database =>
      listRecords(database, 'visit', 'WHERE clientId = ? ORDER BY date DESC LIMIT 1', [clientId]),
  });
  if (!visits) return null;
  const [visit] = visits;
  const parts = visit
    ? [t('clients.picker.lastVisit', { date: formatVisitDate(visit.date) }), visit.service]
    : [t('clients.list.noVisits')];
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ClientPickerField({
  label,
  clientId,
  onChange,
  placeholder,
  error,
  isOptional,
  ...searchProps
}: ClientPickerFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const client = useClientSummary(clientId);
  const isClientDeleted = clientId !== null && client === null;
  const emptyText = isClientDeleted
    ? t('common.deletedClient')
    : (placeholder ?? t('clients.picker.placeholder'));
  const valueText = client?.name ?? emptyText;
  // The label replaces the children for a screen reader, so it repeats the badge.
  const allergyText = client && describeAllergies(client);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseClient(chosenClientId: string | null): void {
    setIsOpen(false);
    onChange(chosenClientId);
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={[`${label}: ${valueText}`, allergyText].filter(Boolean).join('. ')}
        onPress={openSheet}
        style={[styles.card, Boolean(error) && styles.invalid]}
      >
        {client ? (
          <ClientAvatar client={client} size={AVATAR_SIZE} />
        ) : (
          <IconCircle icon="account-search-outline" size={AVATAR_SIZE} />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" color={client ? 'text' : 'textMuted'} numberOfLines={2}>
              {valueText}
            </Text>
            <AllergyBadge client={client} />
          </View>
          {client && <LastVisitCaption clientId={client.id} />}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <ClientPickerSheet
        {...searchProps}
        title={label}
        isVisible={isOpen}
        canClear={isOptional && clientId !== null}
        onChoose={chooseClient}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
}));
