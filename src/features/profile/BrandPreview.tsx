import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { Avatar } from '../../ui/components/Avatar';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { Column, Row } from '../../ui/layout/Stacks';

interface BrandPreviewProps {
  businessName: string;
  handle: string;
  logoUri?: string | null;
}

/** Shows the name, handle, logo and theme together while the stylist chooses them. */
export function BrandPreview({ businessName, handle, logoUri }: BrandPreviewProps) {
  const { t } = useTranslation();
  const { Image } = useDevice().components;
  const name = businessName.trim() || t('account.setup.previewName');
  return (
    <Card variant="hero">
      <Row gap="md">
        <Avatar name={name} size={60}>
          {logoUri ? <Image source={{ uri: logoUri }} style={styles.logo} /> : null}
        </Avatar>
        <Column isFlexible style={styles.text}>
          <Text variant="overline" color="heroAccent">
            {t('account.setup.previewLabel')}
          </Text>
          <Text variant="title" color="onHero" numberOfLines={2}>
            {name}
          </Text>
          <Text
            variant="caption"
            color="onHeroMuted"
            numberOfLines={1}
          >{`@${handle || t('account.setup.previewHandle')}`}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ logo: { flex: 1 }, text: { gap: 2 } });
