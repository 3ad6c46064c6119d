import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStylist } from '../../core/session/useStylist';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { Row } from '../../ui/layout/Stacks';
import { formatMetrics } from '../portfolioMetrics/formatMetrics';
import { usePortfolioMetrics } from '../portfolioMetrics/usePortfolioMetrics';

/** The card shares its row with a button. Results shows the same figures at any text size. */
const MAX_FONT_SCALE = 1.4;

export function PublicPageCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { handle } = useStylist();
  const metrics = usePortfolioMetrics();
  const summary = metrics ? formatMetrics(metrics.page) : ' ';
  return (
    <Card variant="hero">
      <Row>
        <Touchable
          aria-label={t('portfolio.metrics.open', { summary })}
          onPress={() => navigation.navigate('PortfolioMetrics')}
          style={styles.summary}
        >
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="overline" color="heroAccent">
            {t('portfolio.publicPage')}
          </Text>
          <Row style={styles.handle}>
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="bodyStrong"
              color="onHero"
              numberOfLines={1}
              style={styles.handleText}
            >
              {`/@${handle}`}
            </Text>
            <Icon name="chevron-right" size={18} color="onHeroMuted" />
          </Row>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="onHeroMuted">
            {summary}
          </Text>
        </Touchable>
        <Button
          label={t('common.share')}
          icon="export-variant"
          variant="heroPrimary"
          isSmall
          onPress={() => navigation.navigate('ShareLink')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  handle: { gap: 0 },
  handleText: { flexShrink: 1 },
});
