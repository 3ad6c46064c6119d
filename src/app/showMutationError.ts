import { ApiError } from '../core/api/apiClient';
import { isDiskFullError } from '../core/database/Database';
import { RecordNotFoundError } from '../core/database/readRecords';
import { i18n } from '../core/i18n/i18n';
import { showToast } from '../ui/overlays/toast';

function describeError(error: Error): string {
  if (isDiskFullError(error)) return i18n.t('common.errors.diskFull');
  if (error instanceof RecordNotFoundError) return i18n.t('common.errors.recordDeleted');
  if (error instanceof ApiError && error.isTransient) return i18n.t('common.errors.unreachable');
  return i18n.t('common.errors.generic');
}

export function showMutationError(error: Error): void {
  console.warn(error);
  showToast(describeError(error), 'error');
}
