import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';

interface LockedDocumentScreenProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
  reason: 'lookbook' | 'statement';
}

/** Opens the upsell above itself, so that an upgrade returns straight to the document. */
export function LockedDocumentScreen({
  screenTitle,
  reason,
  ...content
}: LockedDocumentScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.navigate('Upsell', { reason }), [navigation, reason]);
  return (
    <Screen header={<Header title={screenTitle} />}>
      <EmptyState {...content}>
        <Button
          label={t('portfolio.unlockWithPro')}
          onPress={() => navigation.navigate('Upsell', { reason })}
        />
      </EmptyState>
    </Screen>
  );
}
