import Papa from 'papaparse';
import { yieldToEventLoop } from '../../../core/async/forEachBatch';
import type { SourceRow } from '../clientImport.types';
import { HEADER_SEARCH_ROW_COUNT, scoreHeader } from '../findHeaderRow';
import { ImportError } from '../ImportError';
import { MAX_ROW_COUNT } from '../importLimits';
import { hasText } from '../values/cellText';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const ROWS_PER_TASK = 1000;

/** Papa's own guess prefers equal row lengths, so a title above the header misleads it. */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return {
      delimiter,
      headerScore: Math.max(0, ...data.map(scoreHeader)),
      cellCount: data.flat().length,
    };
  });
  candidates.sort(
    (left, right) => right.headerScore - left.headerScore || right.cellCount - left.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** Papa treats a quote that follows a space as text, and would split `a, "b, c"` into three. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2');
}

/** `text` must use `\n` line ends. Blank rows are omitted. */
export function parseCsv(text: string): Promise<SourceRow[]> {
  const delimiter = chooseDelimiter(text);
  const rows: SourceRow[] = [];
  let rowNumber = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
      delimiter,
      newline: '\n',
      // Fast mode splits the whole remaining text again on each resume.
      fastMode: false,
      step({ data: cells, errors }, parser) {
        rowNumber += 1;
        if (cells.some(hasText)) rows.push({ rowNumber, cells });

        // After an unbalanced quote, Papa reads the following rows as part of one cell.
        if (errors.length > 0) {
          reject(new ImportError('unbalancedQuote', { rowNumber }));
          parser.abort();
        } else if (rows.length > MAX_ROW_COUNT) {
          reject(new ImportError('tooManyClients'));
          parser.abort();
        } else if (rowNumber % ROWS_PER_TASK === 0) {
          parser.pause();
          yieldToEventLoop()
            .then(() => parser.resume())
            .catch(reject);
        }
      },
      complete: () => resolve(rows),
    });
  });
}
