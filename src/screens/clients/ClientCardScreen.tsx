import type { PinnedReminder } from '@foilio/domain/entities/clientBook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { PinnedAllergyBanner } from '../../features/clients/AllergyBanner';
import { AllergyReviewPrompt } from '../../features/clients/card/AllergyReviewPrompt';
import { ClientActions } from '../../features/clients/card/ClientActions';
import { ClientDetails } from '../../features/clients/card/ClientDetails';
import { ClientOverview } from '../../features/clients/card/ClientOverview';
import { DeleteClientDialog } from '../../features/clients/card/DeleteClientDialog';
import { NoShowNotice } from '../../features/clients/card/NoShowNotice';
import { NotesSection } from '../../features/clients/card/NotesSection';
import { PinnedReminders } from '../../features/clients/card/PinnedReminders';
import { ReferralsSection } from '../../features/clients/card/ReferralsSection';
import { ReminderSheet } from '../../features/clients/card/ReminderSheet';
import { UpcomingAppointments } from '../../features/clients/card/UpcomingAppointments';
import type { ClientCard } from '../../features/clients/clientCard.repository';
import { deleteClient } from '../../features/clients/clients.repository';
import { PostStrip } from '../../features/clients/PostStrip';
import { useClientCard } from '../../features/clients/useClientCard';
import { FormulaSection } from '../../features/formulas/FormulaSection';
import { NotificationPermissionExplainer } from '../../features/notifications/NotificationPermissionExplainer';
import { VisitHistorySection } from '../../features/visits/VisitHistorySection';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { IconButton } from '../../ui/components/IconButton';
import { Section } from '../../ui/components/Section';
import { Header } from '../../ui/layout/Header';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { Screen } from '../../ui/layout/Screen';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { showToast } from '../../ui/overlays/toast';

interface ClientCardContentProps extends Pick<ScreenProps<'ClientCard'>, 'navigation'> {
  card: ClientCard;
  onDelete: (options: { unpublishesPosts: boolean }) => void;
}

function ClientCardContent({ card, navigation, onDelete }: ClientCardContentProps) {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'reminder' | 'deletion' | null>(null);
  const [editedReminder, setEditedReminder] = useState<PinnedReminder | null>(null);
  const { client } = card;
  const clientId = client.id;

  const closeOverlay = () => setOverlay(null);
  const editClient = () => navigation.navigate('ClientEdit', { clientId });
  const editNotes = () => navigation.navigate('ClientEdit', { clientId, focusesNotes: true });
  const addPost = () => navigation.navigate('PostEdit', { clientId });
  const openClient = (id: string) => navigation.push('ClientCard', { clientId: id });

  function openReminder(reminder: PinnedReminder | null): void {
    setEditedReminder(reminder);
    setOverlay('reminder');
  }

  const menuActions: SheetAction[] = [
    { label: t('clients.card.edit'), icon: 'pencil-outline', onPress: editClient },
    { label: t('clients.reminders.add'), icon: 'pin-outline', onPress: () => openReminder(null) },
    { label: t('clients.card.addPost'), icon: 'camera-plus-outline', onPress: addPost },
    {
      label: t('clients.card.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOverlay('deletion'),
    },
  ];
  const header = (
    <>
      <Header
        title={client.name}
        action={
          <IconButton
            icon="dots-horizontal"
            label={t('common.moreActions')}
            onPress={() => setOverlay('menu')}
          />
        }
      />
      <PinnedAllergyBanner client={client} />
    </>
  );

  return (
    <>
      <Screen header={header}>
        {client.needsAllergyReview && <AllergyReviewPrompt onReview={editClient} />}
        <PinnedReminders reminders={card.reminders} onPressReminder={openReminder} />
        <ClientOverview card={card} />
        <ClientActions card={card} />
        <NoShowNotice noShows={card.noShows} />
        <FormulaSection clientId={clientId} />
        <UpcomingAppointments appointments={card.upcomingAppointments} />
        <VisitHistorySection clientId={clientId} visitCount={card.statistics.visitCount} />
        <Section title={t('clients.card.posts')}>
          <PostStrip
            posts={card.posts}
            onPressPost={postId => navigation.navigate('PostDetail', { postId })}
            onAddPost={addPost}
          />
        </Section>
        <ReferralsSection clients={card.referredClients} onPressClient={openClient} />
        <NotesSection notes={client.notes} onEdit={editNotes} />
        <ClientDetails card={card} onEdit={editClient} onPressClient={openClient} />
        {client.birthDay !== null && <NotificationPermissionExplainer purpose="birthdays" />}
      </Screen>
      <ActionSheet
        title={client.name}
        actions={menuActions}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
      />
      <ReminderSheet
        key={editedReminder ? editedReminder.id + editedReminder.updatedAt : 'new'}
        clientId={clientId}
        reminder={editedReminder}
        isVisible={overlay === 'reminder'}
        onClose={closeOverlay}
      />
      <DeleteClientDialog
        client={client}
        isVisible={overlay === 'deletion'}
        onClose={closeOverlay}
        onConfirm={onDelete}
      />
    </>
  );
}

export function ClientCardScreen({ navigation, route }: ScreenProps<'ClientCard'>) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const card = useClientCard(clientId);
  const deletion = useWriteMutation((writer, options: { unpublishesPosts: boolean }) =>
    deleteClient(writer, clientId, options),
  );
  if (!card) return <RecordFallbackScreen isLoading={card === undefined || !deletion.isIdle} />;

  const finishDeletion = () => {
    showToast(t('clients.deletion.done', { name: card.client.name }));
    navigation.goBack();
  };
  return (
    <ClientCardContent
      key={clientId}
      card={card}
      navigation={navigation}
      onDelete={options => deletion.mutate(options, { onSuccess: finishDeletion })}
    />
  );
}
