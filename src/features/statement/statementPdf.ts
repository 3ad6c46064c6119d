import type { Stylist } from '@foilio/domain/entities/stylist';
import { createFormatters } from '@foilio/domain/formatters';
import { html, type SafeHtml } from '@foilio/domain/html';
import type { ProfitReport } from '@foilio/domain/money/profit';
import { DEFAULT_THEME_ID, getTheme } from '@foilio/domain/themes';
import { formatLocalDate, type LocalDate } from '@foilio/domain/time/localDate';
import { i18n } from '../../core/i18n/i18n';
import { getPageSize, type PdfDocument } from '../documents/pdfDocument';
import type { AnnualStatement } from './statement.repository';
import {
  EXPENSE_LINES,
  getStatementAmounts,
  isTotalLine,
  REVENUE_LINES,
  STATEMENT_LINES,
  type StatementLine,
} from './statementLines';
import { buildStatementCss } from './statementPdfCss';

/** Longer amounts need a smaller font for the eight expense columns to fit the page. */
const MAX_REGULAR_AMOUNT_LENGTH = 11;

type AmountRenderer = (amountCents: number) => SafeHtml;

function getLineLabel(line: StatementLine): string {
  return i18n.t(`money.statement.lines.${line}`);
}

function renderSummary(total: ProfitReport, renderAmount: AmountRenderer): SafeHtml {
  const amounts = getStatementAmounts(total);
  const figures = STATEMENT_LINES.filter(isTotalLine).map(
    line =>
      html`<div class="figure ${line}">
        <span class="overline">${getLineLabel(line)}</span>
        <strong>${renderAmount(amounts[line])}</strong>
      </div>`,
  );
  const renderTable = (lines: readonly StatementLine[]) =>
    html`<table class="summary">
      ${lines.map(
        line =>
          html`<tr class="${isTotalLine(line) && 'total'}">
            <th>${getLineLabel(line)}</th>
            <td>${renderAmount(amounts[line])}</td>
          </tr>`,
      )}
    </table>`;

  return html`<div class="figures">${figures}</div>
    <h2>${i18n.t('money.statement.revenueHeading')}</h2>
    ${renderTable(REVENUE_LINES)}
    <h2>${i18n.t('money.statement.expensesHeading')}</h2>
    ${renderTable(EXPENSE_LINES)}
    <h2>${i18n.t('money.statement.resultHeading')}</h2>
    ${renderTable(['profit'])}
    <p class="notes muted">${i18n.t('money.statement.method')}</p>`;
}

function renderMonthlyTable(
  { months, total }: AnnualStatement,
  lines: readonly StatementLine[],
  renderAmount: AmountRenderer,
): SafeHtml {
  function renderRow(label: string, report: ProfitReport): SafeHtml {
    const amounts = getStatementAmounts(report);
    return html`<tr class="${report === total && 'total'}">
      <th>${label}</th>
      ${lines.map(
        line =>
          html`<td class="${isTotalLine(line) && 'total'}">${renderAmount(amounts[line])}</td>`,
      )}
    </tr>`;
  }

  return html`<table class="monthly">
    <thead>
      <tr>
        <th>${i18n.t('money.statement.month')}</th>
        ${lines.map(line => html`<th>${getLineLabel(line)}</th>`)}
      </tr>
    </thead>
    ${months.map(month => renderRow(formatLocalDate(month.firstDate, 'MMM'), month.report))}
    ${renderRow(i18n.t('money.statement.total'), total)}
  </table>`;
}

/** Without the extension. */
export function getStatementFileName({ period }: AnnualStatement, { handle }: Stylist): string {
  return `${handle}-income-statement-${period.firstDate.slice(0, 4)}`;
}

export function buildStatementPdf(
  statement: AnnualStatement,
  stylist: Stylist,
  today: LocalDate,
): PdfDocument {
  const { period, total } = statement;
  const { formatMoney } = createFormatters(stylist);
  const renderAmount = (amountCents: number) =>
    html`<span class="${amountCents < 0 && 'loss'}">${formatMoney(amountCents)}</span>`;
  const title = i18n.t('money.statement.documentTitle', { year: period.firstDate.slice(0, 4) });
  const scope = i18n.t('money.statement.scope', {
    firstDate: formatLocalDate(period.firstDate, 'MMMM D'),
    lastDate: formatLocalDate(period.lastDate, 'MMMM D, YYYY'),
    currency: stylist.currency,
  });
  const preparedText = i18n.t('money.statement.prepared', {
    date: formatLocalDate(today, 'MMMM D, YYYY'),
  });

  const pageBodies = [
    html`<header>
        <p class="overline">${title}</p>
        <h1>${stylist.businessName}</h1>
        <p class="muted">${scope}</p>
      </header>
      ${renderSummary(total, renderAmount)}`,
    html`<h2>${i18n.t('money.statement.monthlyRevenueHeading')}</h2>
      ${renderMonthlyTable(statement, [...REVENUE_LINES, 'costs', 'profit'], renderAmount)}
      <h2>${i18n.t('money.statement.monthlyExpensesHeading')}</h2>
      ${renderMonthlyTable(statement, EXPENSE_LINES, renderAmount)}`,
  ];
  const largestAmountText = formatMoney(Math.max(total.revenueCents, total.costCents));
  const isDense = largestAmountText.length > MAX_REGULAR_AMOUNT_LENGTH;
  // Paper is white, so a dark theme falls back to the default one.
  const theme = getTheme(stylist.themeId);
  const { colors } = theme.isDark ? getTheme(DEFAULT_THEME_ID) : theme;

  return {
    title,
    fileName: getStatementFileName(statement, stylist),
    pageSize: getPageSize(stylist.country),
    css: buildStatementCss(colors),
    pages: pageBodies.map(
      (body, index) =>
        html`<div class="${isDense && 'dense'}">${body}</div>
          <footer>
            <span>${stylist.businessName} · ${title}</span>
            <span>${preparedText}</span>
            <span>${index + 1} / ${pageBodies.length}</span>
          </footer>`,
    ),
  };
}
