import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { createMissingServices } from '../../features/services/services.repository';
import { StarterServiceRow } from '../../features/services/StarterServiceRow';
import {
  createStarterInput,
  findStarterByName,
  STARTER_GROUPS,
  STARTER_SERVICES,
  type StarterService,
} from '../../features/services/starterServices';
import { useServices } from '../../features/services/useServices';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { SwitchRow } from '../../ui/forms/SwitchRow';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { Column } from '../../ui/layout/Stacks';

export function StarterServicesScreen() {
  const { t } = useTranslation();
  const { currency } = useStylist();
  const startersOnMenu = (useServices() ?? []).map(({ name }) => findStarterByName(name));
  const [selection, setSelection] = useState<StarterService[]>([]);
  const [includesGap, setIncludesGap] = useState(false);
  const addServices = useWriteMutation(createMissingServices);
  const leaveForm = useDiscardGuard(selection.length > 0);

  function toggleStarter(starter: StarterService): void {
    setSelection(current =>
      current.includes(starter) ? current.filter(item => item !== starter) : [...current, starter],
    );
  }

  function saveSelection(): void {
    const inputs = selection.map(starter => createStarterInput(starter, { currency, includesGap }));
    addServices.mutate(inputs, { onSuccess: () => leaveForm() });
  }

  return (
    <Screen
      header={<Header title={t('today.services.starter.title')} backIcon="close" />}
      footer={
        <Button
          label={
            selection.length === 0
              ? t('today.services.starter.choose')
              : t('today.services.starter.add', { count: selection.length })
          }
          isDisabled={selection.length === 0}
          isLoading={addServices.isPending}
          onPress={saveSelection}
        />
      }
    >
      <Text color="textMuted">{t('today.services.starter.intro')}</Text>
      {STARTER_GROUPS.map(group => (
        <Column key={group} gap="xs">
          <Section title={t(`today.services.starter.groups.${group}`)}>
            {STARTER_SERVICES[group].map((starter, index, starters) => (
              <StarterServiceRow
                key={starter.key}
                service={createStarterInput(starter, { currency, includesGap })}
                isSelected={selection.includes(starter)}
                isOnMenu={startersOnMenu.includes(starter)}
                hasDivider={index < starters.length - 1}
                onToggle={() => toggleStarter(starter)}
              />
            ))}
          </Section>
          {group === 'color' && (
            <Card variant="list">
              <SwitchRow
                label={t('today.services.starter.gaps')}
                description={t('today.services.starter.gapsDescription')}
                value={includesGap}
                onChange={setIncludesGap}
              />
            </Card>
          )}
        </Column>
      ))}
    </Screen>
  );
}
