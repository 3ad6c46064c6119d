import { getYearPeriod } from '@foilio/domain/money/period';
import Papa from 'papaparse';
import { createTestStylist, openOfflineSession } from '../../../../test/support/testSession';
import { buildPdfHtml } from '../../documents/pdfDocument';
import { readAnnualStatement } from '../statement.repository';
import { buildStatementCsv } from '../statementCsv';
import { buildStatementPdf } from '../statementPdf';

const TODAY = '2027-02-13';

let statement;
beforeAll(async () => {
  const session = await openOfflineSession();
  await session.write(async writer => {
    await writer.create('rentRate', {
      effectiveDate: '2027-01-01',
      amountCents: 60000,
      period: 'month',
    });
    await writer.create('payment', { date: '2027-02-02', amountCents: 108550, tipCents: 1000 });
  });
  statement = await readAnnualStatement(session.database, getYearPeriod(2027, TODAY), 'UTC');
  await session.close();
});

function readCsvRows(stylistOverrides = {}) {
  const csv = buildStatementCsv(statement, createTestStylist(stylistOverrides));
  return Papa.parse(csv, { header: true, dynamicTyping: true }).data;
}

function buildMarkup(stylistOverrides = {}) {
  return buildPdfHtml(buildStatementPdf(statement, createTestStylist(stylistOverrides), TODAY), '');
}

test('the CSV has a row of numbers for each month and the total, also for a loss', () => {
  expect(readCsvRows()).toMatchObject([
    { Month: 'January 2027', 'Total revenue': 0, Rent: 600, Profit: -600 },
    { Month: 'February 2027', 'Services and sales': 1075.5, Tips: 10, Profit: 485.5 },
    { Month: 'Total', 'Total revenue': 1085.5, Rent: 1200, Profit: -114.5 },
  ]);
});

test('a formula in the business name stays text in the CSV', () => {
  expect(readCsvRows({ businessName: '=1+1' })[0].Business).toBe("'=1+1");
});

test('markup in the business name stays text in the PDF', () => {
  const markup = buildMarkup({ businessName: '<b>Cut & Color</b>' });
  expect(markup).toContain('&#60;b&#62;Cut &#38; Color&#60;/b&#62;');
  expect(markup).not.toContain('<b>');
});

test('the PDF marks a loss', () => {
  expect(buildMarkup()).toContain('<span class="loss">−$114.50</span>');
});

test('the PDF uses A4 paper and the currency of a British stylist', () => {
  const markup = buildMarkup({ country: 'GB', currency: 'GBP' });
  expect(markup).toContain('size: 595pt 842pt');
  expect(markup).toContain('£1,085.50');
});
