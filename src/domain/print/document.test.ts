import { createHandloadCard } from '../../../test/createCard';
import { START_TIME_MS } from '../../../test/fakes/clock';
import { formatRow } from '../card/formatRow';
import { buildPrintDocument, createPdfFileName } from './document';

const DATE = new Date(START_TIME_MS);
const MARKUP_NAME = '<b>"Bob" & Co</b>/1';

describe.each(['stockCard', 'fullPage'])('the %s format', (format) => {
  const buildHtml = (card) =>
    buildPrintDocument(card, { format, paper: 'letter', date: DATE, fontBase64: '' }).html;
  const extractText = (html) =>
    html
      .replace(/<style>.*<\/style>/s, '')
      .replace(/<[^>]+>/g, ' ')
      .replace(/\s+/g, ' ');

  test.each([
    'Tikka T3x',
    '.308 handload, 175 gr',
    '2600 fps from the box',
    '100 yd zero',
    '¼ MOA clicks',
    'PBR 0–179 yd',
    'Standard atmosphere',
    '9 Nov 2026',
  ])('carries "%s"', (expectedText) => {
    expect(extractText(buildHtml(createHandloadCard()))).toContain(expectedText);
  });

  test('has the screen’s figures for each of 60 rows', () => {
    const card = createHandloadCard({ rifle: { rangeStart: 25, rangeStep: 25, rangeEnd: 1500 } });
    const rowTexts = buildHtml(card)
      .match(/<tr[^>]*>\s*<td>.*?<\/tr>/gs)
      .map(extractText);
    const expectedPatterns = card.rows.map((row) => {
      const { range, path, elevation } = formatRow(row, card);
      return expect.stringMatching(
        new RegExp(`^ ${range} [^\\d]*${path.replace('+', '\\+')} [▲▼]?${elevation.clicks.text} `),
      );
    });
    expect(rowTexts).toEqual(expectedPatterns);
  });

  test('marks a reference row', () => {
    const text = extractText(
      buildHtml(createHandloadCard({ rifle: { rangeStart: 800, rangeEnd: 850 } })),
    );
    expect(text).toMatch(/ 800 −.* 850 (\*|REFERENCE) −/);
  });

  test('escapes the rifle’s name', () => {
    const html = buildHtml(createHandloadCard({ rifle: { name: MARKUP_NAME } }));
    expect(html).toContain('<h1>&lt;b&gt;&quot;Bob&quot; &amp; Co&lt;/b&gt;/1</h1>');
    expect(html).not.toContain('<b>');
  });
});

test.each([
  [MARKUP_NAME, 'range-card-b-Bob-Co-b-1-2026-11-09.pdf'],
  ['../..', 'range-card-2026-11-09.pdf'],
  ['Älgstudsare', 'range-card-Älgstudsare-2026-11-09.pdf'],
])('the file name for "%s" is safe', (rifleName, expectedFileName) => {
  expect(createPdfFileName(rifleName, DATE)).toBe(expectedFileName);
});
