import type { Post } from '@foilio/domain/entities/post';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBaseline } from '../../core/forms/useBaseline';
import { useZodForm } from '../../core/forms/useZodForm';
import { useRecord } from '../../core/query/useLocalQuery';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { ClientPickerField } from '../../features/clients/ClientPickerField';
import { PhotoPairField } from '../../features/posts/PhotoPairField';
import {
  getPostFormDefaults,
  postFormSchema,
  toPostDraft,
  type PostFormValues,
  type PostPrefill,
} from '../../features/posts/postForm';
import { createPost, updatePost, type PostDraft } from '../../features/posts/posts.repository';
import { PublicSwitch } from '../../features/posts/PublicSwitch';
import { TagField } from '../../features/posts/TagField';
import { usePostTags } from '../../features/posts/usePosts';
import { RecordFormScreen } from '../../features/recordForms/RecordFormScreen';
import { useServices } from '../../features/services/useServices';
import type { ScreenProps } from '../../navigation/routes/root.routes';
import { FormTextField } from '../../ui/forms/FormTextField';
import { SelectField } from '../../ui/forms/SelectField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { RecordFallbackScreen } from '../../ui/layout/RecordFallbackScreen';
import { showToast } from '../../ui/overlays/toast';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function PostForm({ baseline, prefill }: { baseline: Post | null; prefill: PostPrefill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices() ?? [];
  const knownTags = usePostTags() ?? [];
  const form = useZodForm(postFormSchema, getPostFormDefaults(baseline, prefill));
  const { control, formState, setValue } = form;
  const values = form.watch();
  const leaveForm = useDiscardGuard(formState.isDirty);
  const save = useWriteMutation((writer, draft: PostDraft) =>
    baseline ? updatePost(writer, baseline, draft) : createPost(writer, draft),
  );

  function savePost(validValues: PostFormValues): void {
    save.mutate(toPostDraft(validValues, knownTags), {
      onSuccess(savedPost) {
        if (!savedPost) return navigation.navigate('Upsell', { reason: 'postLimit' });
        showToast(t(`portfolio.postEdit.saved.${savedPost.isPublic ? 'public' : 'private'}`));
        leaveForm();
      },
    });
  }

  // The photos are not inputs, so the form cannot scroll to their error by focusing them.
  const submitForm = form.handleSubmit(savePost, ({ after }) => {
    if (after?.message) showToast(after.message, 'error');
  });

  return (
    <RecordFormScreen
      title={t(baseline ? 'portfolio.postEdit.editTitle' : 'portfolio.postEdit.newTitle')}
      saveLabel={t('portfolio.postEdit.save')}
      isSaving={save.isPending || Boolean(save.data)}
      onSave={submitForm}
      deletion={null}
    >
      <PhotoPairField
        photos={values}
        error={formState.errors.after?.message}
        onChange={(side, photo) => setValue(side, photo, CHANGE_OPTIONS)}
      />
      <PublicSwitch
        isPublic={values.isPublic}
        onChange={isPublic => setValue('isPublic', isPublic, CHANGE_OPTIONS)}
      />
      <FormTextField
        control={control}
        name="caption"
        label={t('portfolio.postEdit.caption')}
        placeholder={t('portfolio.postEdit.captionPlaceholder')}
        multiline
      />
      <TagField control={control} knownTags={knownTags} />
      {services.length > 0 && (
        <SelectField
          label={t('portfolio.postEdit.service')}
          hint={t('portfolio.postEdit.serviceHint')}
          placeholder={t('portfolio.postEdit.noService')}
          options={[
            { value: null, label: t('portfolio.postEdit.noService') },
            ...services.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={values.serviceId}
          onChange={serviceId => setValue('serviceId', serviceId, CHANGE_OPTIONS)}
        />
      )}
      <ClientPickerField
        label={t('portfolio.postEdit.client')}
        placeholder={t('portfolio.postEdit.clientPlaceholder')}
        isOptional
        clientId={values.clientId}
        onChange={chosenId => setValue('clientId', chosenId, CHANGE_OPTIONS)}
      />
    </RecordFormScreen>
  );
}

export function PostEditScreen({ route }: ScreenProps<'PostEdit'>) {
  const { postId, clientId, serviceName } = route.params ?? {};
  const post = useBaseline(useRecord('post', postId));
  const services = useServices();
  if (!services || (postId && !post)) {
    return <RecordFallbackScreen isLoading={!services || post === undefined} />;
  }
  const service = services.find(({ name }) => name === serviceName);
  return <PostForm baseline={post ?? null} prefill={{ clientId, service }} />;
}
