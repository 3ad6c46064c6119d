import type { Service } from '@foilio/domain/entities/scheduling';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeService } from '../../features/services/describeService';
import { ServicePrice } from '../../features/services/ServicePrice';
import { useServices } from '../../features/services/useServices';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Badge } from '../../ui/components/Badge';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { VirtualList } from '../../ui/components/VirtualList';
import { Header } from '../../ui/layout/Header';
import { Screen, useContentPadding } from '../../ui/layout/Screen';
import { Column, Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';

function ServiceRow({ service, onPress }: { service: Service; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={service.name}
      subtitle={describeService(service)}
      leading={
        <IconCircle
          icon={service.isPublic ? 'content-cut' : 'eye-off-outline'}
          tone={service.isPublic ? 'accent' : 'neutral'}
        />
      }
      trailing={
        <Column gap="xs" style={styles.trailing}>
          {service.priceCents === null ? (
            <Text variant="label" color="accentText">
              {t('today.services.addPrice')}
            </Text>
          ) : (
            <ServicePrice priceCents={service.priceCents} />
          )}
          {!service.isPublic && <Badge label={t('today.services.hidden')} tone="neutral" />}
        </Column>
      }
      onPress={onPress}
    />
  );
}

export function ServicesScreen({ navigation }: ScreenProps<'Services'>) {
  const { t } = useTranslation();
  const services = useServices();
  const contentPadding = useContentPadding(true);
  const header = <Header title={t('today.services.title')} />;
  const openStarters = () => navigation.navigate('StarterServices');
  const openNewService = () => navigation.navigate('ServiceEdit');

  if (!services) return <Screen header={header} />;
  if (services.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="content-cut"
          sideIcons={['clock-outline', 'tag-outline']}
          title={t('today.services.empty.title')}
          message={t('today.services.empty.message')}
        >
          <Button label={t('today.services.empty.addCommon')} onPress={openStarters} />
          <Button
            label={t('today.services.empty.add')}
            variant="secondary"
            onPress={openNewService}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <Row align="stretch">
          <Button
            label={t('today.services.addCommon')}
            variant="secondary"
            isFlexible
            onPress={openStarters}
          />
          <Button label={t('today.services.add')} isFlexible onPress={openNewService} />
        </Row>
      }
    >
      <VirtualList
        data={services}
        keyExtractor={service => service.id}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text color="textMuted" style={styles.intro}>
            {t('today.services.intro')}
          </Text>
        }
        renderItem={({ item }) => (
          <ServiceRow
            service={item}
            onPress={() => navigation.navigate('ServiceEdit', { serviceId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.xs },
  trailing: { alignItems: 'flex-end' },
});
