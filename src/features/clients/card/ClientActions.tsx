import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { Text } from '../../../ui/components/Text';
import { Column, Row } from '../../../ui/layout/Stacks';
import { spacing } from '../../../ui/tokens';
import type { ClientCard } from '../clientCard.repository';
import { useContactClient } from './useContactClient';

/** Below this width the four controls share one line only without the buttons' icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function ClientActions({ card }: { card: ClientCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendText, startCall } = useContactClient();
  const { id: clientId, name, phone } = card.client;
  const hasHistory = card.statistics.visitCount + card.appointmentCount > 0;
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;

  return (
    <Column gap="xs">
      <View style={styles.row}>
        <Button
          label={t(hasHistory ? 'clients.card.rebook' : 'clients.card.book')}
          icon={hasIcons ? 'calendar-refresh-outline' : undefined}
          isSmall
          style={styles.button}
          onPress={() => navigation.navigate('AppointmentEdit', { clientId, isRebook: hasHistory })}
        />
        <Button
          label={t('clients.card.addVisit')}
          icon={hasIcons ? 'plus' : undefined}
          variant="secondary"
          isSmall
          style={styles.button}
          onPress={() => navigation.navigate('VisitLog', { clientId })}
        />
        <Row gap="xs">
          <IconButton
            icon="message-text-outline"
            label={t('clients.card.text', { name })}
            variant="surface"
            isDisabled={!phone}
            onPress={() => phone && sendText(phone)}
          />
          <IconButton
            icon="phone-outline"
            label={t('clients.card.call', { name })}
            variant="surface"
            isDisabled={!phone}
            onPress={() => phone && startCall(phone)}
          />
        </Row>
      </View>
      {!phone && (
        <Text variant="caption" color="textMuted">
          {t('clients.card.noPhone')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
