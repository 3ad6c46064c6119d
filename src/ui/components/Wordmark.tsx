import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** The app's name, for use on the hero color. */
export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Text variant="display" color="onHero" role="heading" style={styles.wordmark}>
      {t('account.signIn.appName')}
      <Text variant="display" color="heroAccent" style={styles.wordmark}>
        .
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ wordmark: { fontSize: 44, lineHeight: 52 } });
