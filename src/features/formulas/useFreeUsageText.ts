import { FREE_PLAN_LIMITS } from '@foilio/domain/plan';
import { useTranslation } from 'react-i18next';
import { countRecords } from '../../core/database/readRecords';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useIsPro } from '../plan/useIsPro';

/** Says how many of the free plan's formulas are in use. Undefined on Pro and while none is. */
export function useFreeUsageText(): string | undefined {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const formulaCount = useLocalQuery({
    queryKey: ['formulaCount'],
    tables: ['formula'],
    read: database => countRecords(database, 'formula'),
  });
  if (isPro || !formulaCount) return undefined;
  const limit = FREE_PLAN_LIMITS.formula;
  return t('clients.formulas.form.freeUsage', { usedCount: Math.min(formulaCount, limit), limit });
}
