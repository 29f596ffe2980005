import type { Card, CardRow } from '../card/buildCard';
import { formatCorrectionText } from '../card/formatCorrection';
import {
  describeUnmetMinimums,
  formatCardWind,
  formatRow,
  OUT_OF_REACH_TEXT,
} from '../card/formatRow';
import { formatAccuracyNote } from '../card/formatSummary';
import { formatBallisticCoefficient } from '../loads/formatLoad';
import { formatQuantity, joinDetails } from '../units/format';
import { html, type Html } from './html';
import { splitIntoGroups, type PrintContent } from './printContent';

const ROWS_PER_PAGE = 20;

export const FULL_PAGE_STYLES = `
  .full { font-size: 11pt; line-height: 1.2; }
  .full h1 { font-size: 22pt; line-height: 1.05; }
  .full h2 { font-size: 17pt; margin-top: 4pt; }
  .full table { margin: 8pt 0 6pt; }
  .full th { font-size: 9pt; padding: 0 4pt 2pt; border-bottom: 1.5pt solid #000; }
  .full td { height: 24pt; font-size: 15pt; padding: 0 4pt; border-bottom: 0.5pt solid #000; }
  .full .notes { font-size: 6.5pt; line-height: 1; text-align: left; }
  .full .confirmed { width: 0.95in; text-align: center; border-left: 0.5pt solid #000; }
  .full footer { font-size: 9pt; }
`;

function renderRow(row: CardRow, card: Card): Html {
  const text = formatRow(row, card);
  const notes = row.solution
    ? [...text.tags, ...(describeUnmetMinimums(row.solution.impact) ? ['BELOW MINIMUM'] : [])]
    : [...text.tags, OUT_OF_REACH_TEXT.toUpperCase()];
  const isHoldover = card.rifle.correctionMode === 'holdover';
  return html`<tr>
    <td>${text.range}</td>
    <td class="notes">${notes.map((note) => html`<div>${note}</div>`)}</td>
    <td>${text.path}</td>
    ${isHoldover && html`<td>${formatCorrectionText(text.elevation, 'holdover')}</td>`}
    <td>${formatCorrectionText(text.elevation, 'clicks')}</td>
    <td>${formatCorrectionText(text.elevation, 'dial')}</td>
    <td>${text.wind}</td>
    <td>${text.windDial}</td>
    <td>${text.velocity}</td>
    <td>${text.energy}</td>
    <td class="confirmed"></td>
  </tr>`;
}

function renderHeadings({ rifle, units }: Card): Html {
  const renderHeading = (title: string, unit: string): Html => html`<th>${title}<br />${unit}</th>`;
  return html`<tr>
    ${renderHeading('Range', units.distance.symbol)}
    <th></th>
    ${[
      renderHeading('Path', units.length.symbol),
      ...(rifle.correctionMode === 'holdover' ? [renderHeading('Hold', units.length.symbol)] : []),
      renderHeading('Dial', 'clicks'),
      renderHeading('Dial', rifle.dialUnit),
      renderHeading('Wind', units.length.symbol),
      renderHeading('Wind', rifle.dialUnit),
      renderHeading('Velocity', units.velocity.symbol),
      renderHeading('Energy', units.energy.symbol),
    ]}
    <th class="confirmed">Confirmed<br />dial</th>
  </tr>`;
}

/** Pages with every column, and one left blank for dials confirmed at the range. */
export function renderFullPages(card: Card, content: PrintContent): Html[] {
  const { rifle, units } = card;
  const rowGroups = splitIntoGroups(card.rows, ROWS_PER_PAGE);
  const sightText = `${formatQuantity(rifle.sightHeightIn, units.length, 2)} sight height`;
  return rowGroups.map(
    (rows, index) => html`<article class="full">
      <h1>${content.rifleName}</h1>
      <p>${joinDetails(content.load, formatBallisticCoefficient(card.load))}</p>
      <p>${joinDetails(content.setup, sightText)}</p>
      <h2>${content.pointBlank}</h2>
      <p>${joinDetails(...content.warnings)}</p>
      <table>
        ${renderHeadings(card)} ${rows.map((row) => renderRow(row, card))}
      </table>
      <footer>
        <p>${joinDetails(content.conditions, content.date, `Page ${index + 1} of ${rowGroups.length}`)}</p>
        <p>
          ▲ dial up, ▼ dial down. Wind is a full-value ${formatCardWind(units)} crosswind.
          ${formatAccuracyNote(units)}. Confirm on paper.
        </p>
      </footer>
    </article>`,
  );
}
