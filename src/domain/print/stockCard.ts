import type { Card, CardRow } from '../card/buildCard';
import { formatCorrectionText, getCorrectionUnit } from '../card/formatCorrection';
import { formatCardWind, formatRow } from '../card/formatRow';
import { joinDetails } from '../units/format';
import { html, type Html } from './html';
import { splitIntoGroups, type PrintContent } from './printContent';

const CARDS_PER_PAGE = 6;

// Points. The card is 2 × 3 in.
const CARD = { width: 144, height: 216, padding: 5 };
const FONT_SIZES = { name: 10, pointBlank: 8.5, detail: 6.5, figure: 11 };
const LINE_HEIGHT_RATIO = 1.12;
const MIN_ROW_HEIGHT = 13.5;
const MAX_ROW_HEIGHT = 19;
/** The column headings and the margins around the table. */
const TABLE_OVERHEAD = 20;

export const STOCK_CARD_STYLES = `
  .sheet { display: flex; flex-wrap: wrap; justify-content: center; }
  .cut { position: relative; margin: 15pt; }
  .cut i { position: absolute; width: 9pt; height: 9pt; border: 0 solid #000; }
  .cut .top { top: 0; border-top-width: 0.5pt; }
  .cut .bottom { bottom: 0; border-bottom-width: 0.5pt; }
  .cut .left { left: 0; border-left-width: 0.5pt; }
  .cut .right { right: 0; border-right-width: 0.5pt; }
  .cut .before { left: -12pt; } .cut .after { right: -12pt; }
  .cut .above { top: -12pt; } .cut .below { bottom: -12pt; }
  .stock { display: flex; flex-direction: column; width: ${CARD.width}pt; height: ${CARD.height}pt;
    padding: ${CARD.padding}pt; outline: 0.25pt dotted #000;
    font-size: ${FONT_SIZES.detail}pt; line-height: ${LINE_HEIGHT_RATIO}; }
  .stock h1 { font-size: ${FONT_SIZES.name}pt; }
  .stock h2 { font-size: ${FONT_SIZES.pointBlank}pt; }
  .stock table { margin-top: 2pt; }
  .stock th { border-bottom: 0.75pt solid #000; }
  .stock td { font-size: ${FONT_SIZES.figure}pt; border-bottom: 0.25pt solid #000; }
  .stock .marks { font-size: 90%; }
  .stock footer { margin-top: auto; }
  .scale { margin: 12pt auto 0; width: 5in; font-size: 10pt; text-align: center; }
  .scale div { height: 6pt; margin: 8pt auto 2pt; border: 0.75pt solid #000; border-top: 0; }
`;

const CUT_MARKS = ['top before', 'top after', 'bottom before', 'bottom after']
  .concat(['left above', 'left below', 'right above', 'right below'])
  .map((position) => html`<i class="${position}"></i>`);

const SCALE_BAR = html`<div class="scale">
  Print at 100%, not “fit to page”. Check these bars with a ruler, then cut along the marks.
  <div style="width: 2in"></div>
  2 in
  <div style="width: 50mm"></div>
  50 mm
</div>`;

/** An upper bound, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[MWmw@%]/.test(character)) return 0.82;
  if (/[ .,:il·]/.test(character)) return 0.28;
  if (/[a-z0-9]/.test(character)) return 0.51;
  return character < '\u0250' ? 0.64 : 1.25;
}

/** An upper bound, with a tenth of each line lost to word wrapping. */
function estimateTextHeight(text: string, fontSize: number): number {
  const widthEm = [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
  const lineCount = Math.ceil((widthEm * fontSize) / (0.9 * (CARD.width - 2 * CARD.padding)));
  return lineCount * fontSize * LINE_HEIGHT_RATIO;
}

function formatFooter(card: Card, content: PrintContent, position: string | null): string {
  const hasReferenceRow = card.rows.some((row) => row.isReference);
  const hasTransonicRow = card.rows.some((row) => row.solution?.impact.isTransonic);
  const hasUnreachableRow = card.rows.some((row) => row.solution === null);
  return joinDetails(
    content.conditions,
    content.date,
    hasReferenceRow && '* REFERENCE',
    hasTransonicRow && '† TRANSONIC',
    hasUnreachableRow && '– Out of reach',
    position,
  );
}

/** The height that the text leaves for rows. */
function computeRowsHeight(card: Card, content: PrintContent): number {
  const details = [
    content.load,
    content.setup,
    ...content.warnings,
    formatFooter(card, content, '00 of 00'),
  ];
  const textHeight =
    estimateTextHeight(content.rifleName, FONT_SIZES.name) +
    estimateTextHeight(content.pointBlank, FONT_SIZES.pointBlank) +
    details.reduce((sum, text) => sum + estimateTextHeight(text, FONT_SIZES.detail), 0);
  return CARD.height - 2 * CARD.padding - TABLE_OVERHEAD - textHeight;
}

function renderRow(row: CardRow, card: Card, height: number): Html {
  const text = formatRow(row, card);
  const marks = (row.isReference ? '*' : '') + (text.tags.includes('TRANSONIC') ? '†' : '');
  const [figure = '', holdWord = null] = formatCorrectionText(
    text.elevation,
    card.rifle.correctionMode,
  ).split(' ');
  return html`<tr style="height: ${height}pt">
    <td>${text.range}<span class="marks">${marks}</span></td>
    <td>${text.path}</td>
    <td>${figure}${holdWord && html`<small> ${holdWord}</small>`}</td>
    <td>${text.wind}</td>
  </tr>`;
}

/** The pages of 2 × 3 in cards. Rows that do not fit continue on a further card. */
export function renderStockCardPages(card: Card, content: PrintContent): Html[] {
  const { rifle, units } = card;
  const rowsHeight = computeRowsHeight(card, content);
  const rowGroups = splitIntoGroups(
    card.rows,
    Math.max(1, Math.floor(rowsHeight / MIN_ROW_HEIGHT)),
  );
  const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(rowsHeight / (rowGroups[0]?.length ?? 1)));

  const cards = rowGroups.map((rows, index) => {
    const position = rowGroups.length > 1 ? `${index + 1} of ${rowGroups.length}` : null;
    return html`<div class="cut">
      ${CUT_MARKS}
      <article class="stock">
        <h1>${content.rifleName}</h1>
        <p>${content.load}</p>
        <p>${content.setup}</p>
        <h2>${content.pointBlank}</h2>
        ${content.warnings.map((warning) => html`<p>${warning}</p>`)}
        <table>
          <tr>
            <th>Range<br />${units.distance.symbol}</th>
            <th>Path<br />${units.length.symbol}</th>
            <th>${rifle.correctionMode === 'holdover' ? 'Hold' : 'Dial'}<br />${getCorrectionUnit(rifle.correctionMode, card)}</th>
            <th>Wind, ${units.length.symbol}<br />${formatCardWind(units)}</th>
          </tr>
          ${rows.map((row) => renderRow(row, card, rowHeight))}
        </table>
        <footer>${formatFooter(card, content, position)}</footer>
      </article>
    </div>`;
  });

  return splitIntoGroups(cards, CARDS_PER_PAGE).map(
    (pageCards) => html`<div class="sheet">${pageCards}</div>${SCALE_BAR}`,
  );
}
