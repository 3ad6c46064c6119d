import { DEFAULT_SMS_TEMPLATE, stylistSchema } from '@foilio/domain/entities/stylist';
import {
  findUnknownPlaceholder,
  insertPlaceholder,
  SMS_PLACEHOLDERS,
  type SmsPlaceholder,
} from '@foilio/domain/smsTemplate';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useZodForm } from '../../core/forms/useZodForm';
import { i18n } from '../../core/i18n/i18n';
import { useWriteMutation } from '../../core/query/useWriteMutation';
import { useStylist } from '../../core/session/useStylist';
import { TemplatePreview } from '../../features/messages/TemplatePreview';
import { Button } from '../../ui/components/Button';
import { Chip } from '../../ui/components/Chip';
import { ChipRow } from '../../ui/components/ChipRow';
import { TextButton } from '../../ui/components/TextButton';
import { Field } from '../../ui/forms/Field';
import { FormTextField } from '../../ui/forms/FormTextField';
import { useDiscardGuard } from '../../ui/forms/useDiscardGuard';
import { Header } from '../../ui/layout/Header';
import { Screen } from '../../ui/layout/Screen';
import { showToast } from '../../ui/overlays/toast';

const formSchema = z.object({
  smsTemplate: z
    .string()
    .trim()
    .pipe(stylistSchema.shape.smsTemplate.unwrap())
    .superRefine((template, context) => {
      const token = findUnknownPlaceholder(template);
      if (token) context.addIssue(i18n.t('today.messages.template.unknownPlaceholder', { token }));
    }),
});

export function MessageTemplateScreen() {
  const { t } = useTranslation();
  const stylist = useStylist();
  const { control, handleSubmit, formState, setValue } = useZodForm(formSchema, {
    smsTemplate: stylist.smsTemplate,
  });
  const template = useWatch({ control, name: 'smsTemplate' });
  const selection = useRef<{ start: number; end: number } | null>(null);
  const leaveForm = useDiscardGuard(formState.isDirty);
  const saveTemplate = useWriteMutation((writer, changes: z.output<typeof formSchema>) =>
    writer.update('stylist', stylist.id, changes),
  );

  function replaceTemplate(text: string, cursorIndex = text.length): void {
    setValue('smsTemplate', text, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    selection.current = { start: cursorIndex, end: cursorIndex };
  }

  function insertAtCursor(placeholder: SmsPlaceholder): void {
    const range = selection.current ?? { start: template.length, end: template.length };
    const result = insertPlaceholder(template, placeholder, range);
    replaceTemplate(result.template, result.cursorIndex);
  }

  function finishEditing(): void {
    showToast(t('today.messages.template.saved'));
    leaveForm();
  }

  return (
    <Screen
      header={<Header title={t('today.messages.template.title')} backIcon="close" />}
      footer={
        <Button
          label={t('today.messages.template.save')}
          isLoading={saveTemplate.isPending}
          onPress={handleSubmit(values =>
            saveTemplate.mutate(values, { onSuccess: finishEditing }),
          )}
        />
      }
    >
      <TemplatePreview template={template} />
      <FormTextField
        control={control}
        name="smsTemplate"
        label={t('today.messages.template.label')}
        hint={t('today.messages.template.hint')}
        multiline
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
        }}
      />
      <Field label={t('today.messages.template.placeholdersLabel')}>
        <ChipRow>
          {SMS_PLACEHOLDERS.map(placeholder => (
            <Chip
              key={placeholder}
              icon="plus"
              label={t(`today.messages.template.placeholders.${placeholder}`)}
              onPress={() => insertAtCursor(placeholder)}
            />
          ))}
        </ChipRow>
      </Field>
      {template !== DEFAULT_SMS_TEMPLATE && (
        <TextButton
          label={t('today.messages.template.reset')}
          onPress={() => replaceTemplate(DEFAULT_SMS_TEMPLATE)}
        />
      )}
    </Screen>
  );
}
