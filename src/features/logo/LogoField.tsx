import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../core/device/DeviceServices';
import { Avatar } from '../../ui/components/Avatar';
import { IconCircle } from '../../ui/components/IconCircle';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Column } from '../../ui/layout/Stacks';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { spacing } from '../../ui/tokens';
import { PhotoInput } from '../photos/PhotoInput';
import { LogoCropper } from './LogoCropper';

export const LOGO_FIELD_SIZE = 72;
const WORKING_COPY_OPTIONS = { maxWidth: 1620 };

interface LogoFieldProps {
  businessName: string;
  /** A temporary file for `saveLogo`. Null is no logo, and undefined is an unchanged one. */
  uri: string | null | undefined;
  onChange: (uri: string | null) => void;
  /** The saved logo, at `LOGO_FIELD_SIZE`. Shown while `uri` is undefined. */
  currentLogo?: ReactNode;
}

export function LogoField({ businessName, uri, onChange, currentLogo }: LogoFieldProps) {
  const { t } = useTranslation();
  const { components, imageProcessor } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const showsCurrentLogo = uri === undefined && Boolean(currentLogo);
  const hasLogo = showsCurrentLogo || Boolean(uri);
  const label = t(hasLogo ? 'portfolio.logo.change' : 'portfolio.logo.add');
  const removeAction: SheetAction = {
    label: t('portfolio.logo.remove'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => onChange(null),
  };

  function renderLogo(): ReactNode {
    if (showsCurrentLogo) return currentLogo;
    if (!uri && businessName.trim() === '') {
      return <IconCircle icon="camera-plus-outline" size={LOGO_FIELD_SIZE} />;
    }
    return (
      <Avatar name={businessName} size={LOGO_FIELD_SIZE}>
        {uri ? <components.Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
      </Avatar>
    );
  }

  return (
    <Column>
      <Touchable aria-label={label} onPress={() => setIsSheetOpen(true)} style={styles.row}>
        {renderLogo()}
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" color="accentText">
            {label}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('portfolio.logo.hint')}
          </Text>
        </Column>
      </Touchable>
      <PhotoInput
        title={t('portfolio.logo.title')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        createWorkingCopy={pickedUri => imageProcessor.encodePng(pickedUri, WORKING_COPY_OPTIONS)}
        Cropper={LogoCropper}
        onPhoto={onChange}
        extraActions={hasLogo ? [removeAction] : []}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
