import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '../i18n/i18n';

/** Words zod's built-in issues for the stylist. A schema's own message takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === null || issue.input === undefined || issue.input === '') {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_big') {
    const values = { maximum: Number(issue.maximum) };
    if (issue.origin === 'string') return i18n.t('common.validation.tooLong', values);
    return i18n.t(
      issue.origin === 'array' ? 'common.validation.tooMany' : 'common.validation.tooLarge',
      values,
    );
  }
  if (issue.code === 'too_small') {
    const values = { minimum: Number(issue.minimum) };
    return i18n.t(
      issue.origin === 'string' ? 'common.validation.tooShort' : 'common.validation.tooSmall',
      values,
    );
  }
  if (issue.code === 'invalid_format') {
    return i18n.t(
      issue.format === 'email' ? 'common.validation.email' : 'common.validation.characters',
    );
  }
  return i18n.t('common.validation.invalid');
}

/** `handleSubmit` receives the schema's output. Build `schema` from the domain's field schemas. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}
