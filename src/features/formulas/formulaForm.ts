import { formulaContentSchema, type FormulaContent } from '@foilio/domain/entities/clientBook';
import { z } from 'zod';
import { i18n } from '../../core/i18n/i18n';

const { shape } = formulaContentSchema;

export const formulaFormSchema = z.object({
  title: shape.title,
  baseColor: shape.baseColor.unwrap(),
  highlights: shape.highlights.unwrap(),
  toner: shape.toner.unwrap(),
  developerVol: shape.developerVol.unwrap(),
  processMinutes: z
    .string()
    .trim()
    .regex(/^\d*$/, i18n.t('clients.formulas.form.wholeMinutes'))
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(shape.processMinutes.unwrap()),
  notes: shape.notes.unwrap(),
});

export function toFormulaFormValues(
  formula: FormulaContent | null,
): z.input<typeof formulaFormSchema> {
  return {
    title: formula?.title ?? '',
    baseColor: formula?.baseColor ?? '',
    highlights: formula?.highlights ?? '',
    toner: formula?.toner ?? '',
    developerVol: formula?.developerVol ?? null,
    processMinutes: String(formula?.processMinutes ?? ''),
    notes: formula?.notes ?? '',
  };
}
