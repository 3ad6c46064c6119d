import { readdirSync } from 'node:fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { pdfRenderer } from '../pdfRenderer';
import { addFile, readFileAssets } from './fakeFileSystem';
import { setPlatform } from './setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fakeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const FONT_FILE_NAMES = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));
const REQUEST = { html: '<p/>', fileName: 'Lookbook #1', pageSize: { width: 612, height: 792 } };

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockImplementation(async () => {
    addFile('/app/tmp/random.pdf');
    return { filePath: '/app/tmp/random.pdf' };
  });
});

afterEach(() => jest.useRealTimers());

test('renders white pages of the requested size without padding', async () => {
  await pdfRenderer.renderPdf(REQUEST);
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ width: 612, height: 792, padding: 0, bgColor: '#FFFFFF' }),
  );
});

test('returns a URI with the requested file name', async () => {
  expect(await pdfRenderer.renderPdf(REQUEST)).toBe(
    'file:///app/Caches/exports/Lookbook%20%231.pdf',
  );
});

test('rejects a conversion that exceeds the timeout', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const rejection = expect(pdfRenderer.renderPdf(REQUEST)).rejects.toThrow('timeout');
  await jest.advanceTimersByTimeAsync(60_000);
  await rejection;
});

test('runs one conversion at a time', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const renders = Promise.allSettled([1, 2].map(() => pdfRenderer.renderPdf(REQUEST)));
  await jest.advanceTimersByTimeAsync(1000);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  await renders;
  expect(generatePDF).toHaveBeenCalledTimes(2);
});

test('embeds every font from the iOS bundle', async () => {
  FONT_FILE_NAMES.forEach(name => addFile(`/app/Foilio.app/${name}`, name));
  const css = await pdfRenderer.getFontFaceCss();
  FONT_FILE_NAMES.forEach(name => expect(css).toContain(`base64,${btoa(name)})`));
});

test('embeds every font from the Android assets', async () => {
  setPlatform('android');
  readFileAssets.mockImplementation(async assetPath => btoa(assetPath));
  const css = await pdfRenderer.getFontFaceCss();
  FONT_FILE_NAMES.forEach(name => expect(css).toContain(`base64,${btoa(`fonts/${name}`)})`));
});
