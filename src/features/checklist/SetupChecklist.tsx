import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { IconCircle } from '../../ui/components/IconCircle';
import { ListRow } from '../../ui/components/ListRow';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { Row } from '../../ui/layout/Stacks';
import { spacing } from '../../ui/tokens';
import {
  CHECKLIST_TABLES,
  readChecklist,
  saveChecklistState,
  type Checklist,
} from './checklist.repository';

interface ChecklistCardProps {
  checklist: Checklist;
  onDismiss: () => void;
}

function ChecklistCard({ checklist: { progress, latestPostId }, onDismiss }: ChecklistCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsOnlyHours = progress.hasServices && !progress.hasHours;
  const steps = [
    {
      key: 'schedule',
      hintKey: needsOnlyHours ? 'hours' : 'services',
      icon: 'content-cut',
      isComplete: progress.hasServices && progress.hasHours,
      onPress: () => navigation.navigate(needsOnlyHours ? 'WorkingHours' : 'Services'),
    },
    {
      key: 'clients',
      hintKey: 'clients',
      icon: 'account-multiple-outline',
      isComplete: progress.hasClients,
      onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }),
    },
    {
      key: 'post',
      hintKey: 'post',
      icon: 'image-multiple-outline',
      isComplete: progress.hasPublicPost,
      onPress: () => navigation.navigate('PostEdit', { postId: latestPostId }),
    },
    {
      key: 'share',
      hintKey: 'share',
      icon: 'link-variant',
      isComplete: progress.hasSharedLink,
      onPress: () => navigation.navigate('ShareLink'),
    },
  ] as const;
  const completedCount = steps.filter(step => step.isComplete).length;
  const progressText = t('today.checklist.progress', { completedCount, totalCount: steps.length });

  return (
    <Card variant="list">
      <Row style={styles.header}>
        <View style={styles.heading}>
          <Text variant="title" role="heading">
            {t('today.checklist.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {progressText}
          </Text>
        </View>
        <IconButton icon="close" label={t('today.checklist.dismiss')} onPress={onDismiss} />
      </Row>
      <ProgressBar progress={completedCount / steps.length} label={progressText} />
      {steps.map(({ key, hintKey, icon, isComplete, onPress }, index) => (
        <ListRow
          key={key}
          title={t(`today.checklist.steps.${key}`)}
          titleColor={isComplete ? 'textMuted' : 'text'}
          subtitle={t(
            isComplete ? 'today.checklist.completed' : `today.checklist.hints.${hintKey}`,
          )}
          leading={
            <IconCircle
              icon={isComplete ? 'check' : icon}
              tone={isComplete ? 'success' : 'accent'}
            />
          }
          hasChevron={!isComplete}
          hasDivider={index < steps.length - 1}
          onPress={isComplete ? undefined : onPress}
        />
      ))}
    </Card>
  );
}

/** Leads a new stylist to a shared link. Once complete or dismissed, it never renders again. */
export function SetupChecklist() {
  const checklist = useLocalQuery({
    queryKey: ['checklist'],
    tables: CHECKLIST_TABLES,
    read: readChecklist,
  });
  const { mutate: saveState } = useWriteMutation(saveChecklistState);
  const unsavedState = checklist && !checklist.isStateSaved ? checklist.state : null;

  useEffect(() => {
    if (unsavedState) saveState(unsavedState);
  }, [unsavedState, saveState]);

  if (checklist?.state !== 'open') return null;
  return <ChecklistCard checklist={checklist} onDismiss={() => saveState('closed')} />;
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.sm, paddingVertical: spacing.sm },
  heading: { flex: 1 },
});
