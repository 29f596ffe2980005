import { writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { fillFields, openApp, openTab, pressControl, readCardRows } from './app';

const PX_PER_INCH = 96;
const MARKUP_NAME = '<b>"Bob" & Co</b>/1';

async function renameRifle(page, name) {
  await openTab(page, 'Rifles');
  await pressControl(page, /^Edit (?!Elk|Lever)/);
  await fillFields(page, { Name: name });
  await pressControl(page, 'Save rifle');
  await openTab(page, 'Card');
}

/** Prints through the app, and renders the HTML that the preview's printer received to a PDF. */
async function printCard(page, format, paper = 'Letter') {
  await pressControl(page, 'Print');
  await pressControl(page, format, 'radio');
  await pressControl(page, paper, 'radio');
  await pressControl(page, 'Print');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');

  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  await sheet.evaluate(() => document.fonts.ready);
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  await writeFile(test.info().outputPath('card.pdf'), bytes);
  const pdf = await getDocument(new Uint8Array(bytes)).promise;
  const firstPage = await pdf.getPage(1);
  const [, , widthPt, heightPt] = firstPage.view;
  const { items } = await firstPage.getTextContent();
  const text = items
    .map(({ str }) => str)
    .join(' ')
    .replace(/\s+/g, ' ');
  return { sheet, pdf, items, text, sizePt: [widthPt, heightPt] };
}

for (const format of ['Stock card', 'Full page']) {
  for (const [paper, widthPt, heightPt] of [
    ['Letter', 612, 792],
    ['A4', 595, 842],
  ]) {
    test(`a 60-row ${format} on ${paper} has the paper’s size and no page that overflows`, async ({
      page,
    }) => {
      await openApp(page, 'long-range');
      await renameRifle(page, 'W'.repeat(40));
      const { sheet, pdf, sizePt } = await printCard(page, format, paper);
      expect(sizePt).toEqual([expect.closeTo(widthPt, 0), expect.closeTo(heightPt, 0)]);
      expect(pdf.numPages).toBe(await sheet.locator('.page').count());
    });
  }

  test(`a ${format} has the screen’s figures`, async ({ page }) => {
    await openApp(page, 'hunter');
    const sentences = await readCardRows(page);
    const { text } = await printCard(page, format);
    for (const sentence of sentences) {
      const [, range, path, clicks] = /^(\d+) yards: path ([\d.]+).*?(\d+) clicks?/.exec(sentence);
      expect(text).toMatch(new RegExp(`${range} [+−]?${path} [▲▼]? ?${clicks} `));
    }
  });

  test(`a ${format} prints a name with markup as typed`, async ({ page }) => {
    await openApp(page, 'hunter');
    await renameRifle(page, MARKUP_NAME);
    expect((await printCard(page, format)).text).toContain(MARKUP_NAME);
  });
}

test('the stock card’s scale bar is 2 in long in the PDF', async ({ page }) => {
  await openApp(page, 'hunter');
  const { sheet, items } = await printCard(page, 'Stock card');
  const barBox = await sheet.locator('.scale div').first().boundingBox();

  expect(barBox.width).toBeCloseTo(2 * PX_PER_INCH);
  // The rifle's name is set in 10 pt; any other size would mean that the page was scaled.
  expect(items.find(({ str }) => str.startsWith('Tikka')).height).toBeCloseTo(10, 1);
});

for (const [scenario, name] of [
  ['long-range', 'W'.repeat(40)],
  ['rimfire', 'Rimfire'],
  ['holdover', '鹿'.repeat(40)],
  ['weather-fresh', 'Local'],
  ['no-point-blank', 'High zero'],
]) {
  test(`every stock card of the ${scenario} scenario is 2 × 3 in and holds its content`, async ({
    page,
  }) => {
    await openApp(page, scenario);
    await renameRifle(page, name);
    const { sheet } = await printCard(page, 'Stock card');
    const sizes = await sheet
      .locator('.stock')
      .evaluateAll((cards) => cards.map((card) => `${card.scrollWidth}×${card.scrollHeight}`));
    expect(new Set(sizes)).toEqual(new Set([`${2 * PX_PER_INCH}×${3 * PX_PER_INCH}`]));
  });
}
