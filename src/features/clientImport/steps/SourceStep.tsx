import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/components/Banner';
import { Card } from '../../../ui/components/Card';
import { HeroCard } from '../../../ui/components/HeroCard';
import { MenuRow } from '../../../ui/components/MenuRow';
import { PermissionExplainer } from '../../../ui/components/PermissionExplainer';
import { Section } from '../../../ui/components/Section';
import { Text } from '../../../ui/components/Text';
import { Header } from '../../../ui/layout/Header';
import { Screen } from '../../../ui/layout/Screen';
import { Column } from '../../../ui/layout/Stacks';
import { ImportError } from '../ImportError';

const HELP_TOPICS = ['bookingApp', 'spreadsheet'] as const;

interface SourceStepProps {
  isContactsAccessDenied?: boolean;
  error: Error | null;
  onOpenContacts: () => void;
  onOpenFile: () => void;
}

export function SourceStep({
  isContactsAccessDenied,
  error,
  onOpenContacts,
  onOpenFile,
}: SourceStepProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('clientImport.title')} />}>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('clientImport.errors.title')}
          message={
            error instanceof ImportError ? error.message : t('clientImport.errors.unreadable')
          }
        />
      )}
      {isContactsAccessDenied && (
        <PermissionExplainer
          icon="contacts-outline"
          title={t('clientImport.source.deniedTitle')}
          message={t('clientImport.source.deniedMessage')}
        />
      )}
      {!error && !isContactsAccessDenied && (
        <HeroCard
          icon="account-multiple-plus-outline"
          title={t('clientImport.source.heading')}
          message={t('clientImport.source.message')}
        />
      )}
      <Card variant="list">
        <MenuRow
          icon="contacts-outline"
          title={t('clientImport.source.contacts')}
          subtitle={t('clientImport.source.contactsDetail')}
          onPress={onOpenContacts}
        />
        <MenuRow
          icon="file-table-outline"
          title={t('clientImport.source.file')}
          subtitle={t('clientImport.source.fileDetail')}
          isLast
          onPress={onOpenFile}
        />
      </Card>
      <Section title={t('clientImport.source.helpTitle')}>
        <Column gap="md">
          {HELP_TOPICS.map(topic => (
            <Column key={topic} gap="xs">
              <Text variant="bodyStrong">{t(`clientImport.source.help.${topic}.title`)}</Text>
              <Text color="textMuted">{t(`clientImport.source.help.${topic}.message`)}</Text>
            </Column>
          ))}
        </Column>
      </Section>
    </Screen>
  );
}
