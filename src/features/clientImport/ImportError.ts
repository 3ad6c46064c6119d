import { i18n } from '../../core/i18n/i18n';
import { MAX_CLIENT_COUNT, MAX_FILE_BYTES, MEGABYTE } from './importLimits';

export type ImportErrorCode =
  | 'fileTooLarge'
  | 'workbookTooLarge'
  | 'tooManyClients'
  | 'noRows'
  | 'notUtf8'
  | 'unsupportedFormat'
  | 'legacyWorkbook'
  | 'damagedWorkbook'
  | 'unbalancedQuote'
  | 'damagedCard'
  | 'noNameColumn'
  | 'ambiguousDate';

/** A source that cannot be imported. The message is shown to the stylist. */
export class ImportError extends Error {
  override name = 'ImportError';

  constructor(
    readonly code: ImportErrorCode,
    { rowNumber = 0, value = '' } = {},
  ) {
    super(
      i18n.t(`clientImport.errors.${code}`, {
        rowNumber,
        value,
        maxMegabytes: MAX_FILE_BYTES / MEGABYTE,
        maxClientCount: MAX_CLIENT_COUNT,
      }),
    );
  }
}
