import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { TextButton } from '../../ui/components/TextButton';
import { Row } from '../../ui/layout/Stacks';

export function LegalLinks() {
  const { t } = useTranslation();
  const { links, configuration } = useDevice();
  const openUrl = useMutation({ mutationFn: (url: string) => links.openUrl(url) });
  return (
    <Row gap="xl" style={styles.row}>
      <TextButton
        label={t('account.plan.terms')}
        color="textMuted"
        onPress={() => openUrl.mutate(configuration.termsUrl)}
      />
      <TextButton
        label={t('account.plan.privacy')}
        color="textMuted"
        onPress={() => openUrl.mutate(configuration.privacyPolicyUrl)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
