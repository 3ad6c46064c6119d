import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRows } from '../../features/account/AccountRows';
import { LockSwitchRow } from '../../features/lock/LockSwitchRow';
import { LegalLinks } from '../../features/plan/LegalLinks';
import { useIsPro } from '../../features/plan/useIsPro';
import { useProUntilText } from '../../features/plan/useProUntilText';
import { BirthdayReminderRow } from '../../features/profile/BirthdayReminderRow';
import { SyncStatusRow } from '../../features/sync/SyncStatusRow';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { Card } from '../../ui/components/Card';
import { MenuRow } from '../../ui/components/MenuRow';
import { Section } from '../../ui/components/Section';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { useTheme } from '../../ui/theme';

function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card variant="list">{children}</Card>
    </Section>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isPro = useIsPro();
  const proUntilText = useProUntilText();

  return (
    <Screen header={<Header title={t('account.settings.title')} />}>
      <Card variant="list">
        <MenuRow
          icon="crown-outline"
          title={t(isPro ? 'account.plan.name' : 'account.settings.upgrade')}
          subtitle={
            isPro
              ? t('account.plan.active.message', { date: proUntilText ?? '' })
              : t('account.settings.upgradeDetail')
          }
          isLast
          onPress={() => navigation.navigate('Upsell', { reason: 'settings' })}
        />
      </Card>
      <SettingsGroup title={t('account.settings.sections.business')}>
        <MenuRow
          icon="storefront-outline"
          title={t('account.profile.title')}
          subtitle={t('account.settings.profileDetail')}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <MenuRow
          icon="seat-outline"
          title={t('account.settings.chairRent')}
          subtitle={t('account.settings.chairRentDetail')}
          onPress={() => navigation.navigate('ChairRent')}
        />
        <MenuRow
          icon="message-text-outline"
          title={t('account.settings.messageTemplate')}
          subtitle={t('account.settings.messageTemplateDetail')}
          isLast
          onPress={() => navigation.navigate('MessageTemplate')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('account.settings.sections.app')}>
        <MenuRow
          icon="palette-outline"
          title={t('account.settings.theme')}
          subtitle={theme.name}
          onPress={() => navigation.navigate('Theme')}
        />
        <BirthdayReminderRow />
        <LockSwitchRow />
      </SettingsGroup>
      <SettingsGroup title={t('account.settings.sections.data')}>
        <SyncStatusRow />
        <MenuRow
          icon="tray-arrow-up"
          title={t('account.settings.export')}
          subtitle={t('account.settings.exportDetail')}
          isLast
          onPress={() => navigation.navigate('DataExport')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('account.settings.sections.account')}>
        <AccountRows />
      </SettingsGroup>
      <LegalLinks />
    </Screen>
  );
}
