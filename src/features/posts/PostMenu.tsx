import { isPostPublished, type Post } from '@foilio/domain/entities/post';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../core/device/DeviceServices';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { IconButton } from '../../ui/components/IconButton';
import { ActionSheet, type SheetAction } from '../../ui/overlays/ActionSheet';
import { askConfirmation } from '../../ui/overlays/confirmation';
import { showToast } from '../../ui/overlays/toast';
import { getPublicPostUrl } from '../shareLink/publicPageUrl';

export function PostMenu({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { configuration, sharing } = useDevice();
  const { handle } = useStylist();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useWriteMutation(writer => writer.delete('post', post.id));
  const shareLink = useMutation({
    mutationFn: () => sharing.shareText(getPublicPostUrl(configuration.serverUrl, handle, post.id)),
  });

  async function deletePost(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('portfolio.postDetail.deleteTitle'),
      message: t('portfolio.postDetail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The deletion unmounts this component, which would cancel the callbacks of `mutate`.
    await deletion.mutateAsync();
    navigation.goBack();
    showToast(t('portfolio.postDetail.deleted'));
  }

  const shareAction: SheetAction = {
    label: t('portfolio.postDetail.shareLink'),
    description: t('portfolio.postDetail.shareLinkHint'),
    icon: 'link-variant',
    onPress: () => shareLink.mutate(),
  };
  const deleteAction: SheetAction = {
    label: t('portfolio.postDetail.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => void deletePost().catch(console.warn),
  };

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={post.caption || t('portfolio.untitledPost')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={isPostPublished(post) ? [shareAction, deleteAction] : [deleteAction]}
      />
    </>
  );
}
