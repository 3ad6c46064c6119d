import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Wordmark } from '../../ui/components/Wordmark';
import { Column } from '../../ui/layout/Stacks';
import { useGutter } from '../../ui/layout/useGutter';
import { createStyles } from '../../ui/theme';
import { overlayColors, radii, spacing } from '../../ui/tokens';
import { LockActions } from './LockActions';
import type { LockStatus } from './lockController';

function LockPrompt({ hasFailed, onUnlock }: { hasFailed: boolean; onUnlock: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // The back button would otherwise close the screens under the cover.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Column style={styles.center}>
        <View style={styles.emblem}>
          <Icon name="lock-outline" size={40} color="heroAccent" />
        </View>
        <Text variant="display" color="onHero" role="heading" isCentered>
          {t('account.lock.title')}
        </Text>
        <Text color={hasFailed ? 'heroDanger' : 'onHeroMuted'} isCentered aria-live="polite">
          {t(hasFailed ? 'account.lock.failed' : 'account.lock.message')}
        </Text>
      </Column>
      <LockActions onUnlock={onUnlock} />
    </>
  );
}

export function LockCover({ status, onUnlock }: { status: LockStatus; onUnlock: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: useGutter(),
    paddingTop: insets.top,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.cover]}>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} contentContainerStyle={[styles.content, padding]}>
        {status === 'obscured' ? (
          <View style={styles.center}>
            <Wordmark />
          </View>
        ) : (
          <LockPrompt hasFailed={status === 'failed'} onUnlock={onUnlock} />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cover: { backgroundColor: colors.hero },
  content: { flexGrow: 1, gap: spacing.sm },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  emblem: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: overlayColors.heroBorder,
    backgroundColor: overlayColors.heroSurface,
  },
}));
