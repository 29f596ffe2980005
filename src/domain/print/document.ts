import type { Card } from '../card/buildCard';
import { formatIsoDate } from '../time';
import { FULL_PAGE_STYLES, renderFullPages } from './fullPage';
import { html } from './html';
import { createPrintContent } from './printContent';
import { renderStockCardPages, STOCK_CARD_STYLES } from './stockCard';

export type PrintFormat = 'stockCard' | 'fullPage';
export type Paper = 'letter' | 'a4';

interface PageSize {
  widthPt: number;
  heightPt: number;
}

const PAGE_SIZES: Record<Paper, PageSize> = {
  letter: { widthPt: 612, heightPt: 792 },
  a4: { widthPt: 595, heightPt: 842 },
};

const FORMATS = {
  stockCard: { styles: STOCK_CARD_STYLES, renderPages: renderStockCardPages },
  fullPage: { styles: FULL_PAGE_STYLES, renderPages: renderFullPages },
};

export interface PrintDocument extends PageSize {
  html: string;
  fileName: string;
}

export interface PrintOptions {
  format: PrintFormat;
  paper: Paper;
  date: Date;
  /** Embedded, because iOS loads no local asset into a printed page. */
  fontBase64: string;
}

/** Keeps only the letters and digits of `rifleName`. */
export function createPdfFileName(rifleName: string, date: Date): string {
  const nameWords = rifleName.match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['range-card', ...nameWords, formatIsoDate(date)].join('-')}.pdf`;
}

/**
 * Each page is exactly as wide as the paper: WebKit scales a printed document to the paper's width,
 * and only this makes a CSS inch an inch. Rules are borders, because backgrounds may not print.
 */
function createBaseStyles({ widthPt, heightPt }: PageSize, fontBase64: string): string {
  return `
    @font-face { font-family: Figures; src: url(data:font/ttf;base64,${fontBase64}); }
    @page { size: ${widthPt}pt ${heightPt}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; font-weight: normal; }
    body { width: ${widthPt}pt; color: #000; background: #fff; font-family: Figures, sans-serif;
      font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
    .page { padding: 36pt 36pt 0; }
    .page + .page { page-break-before: always; }
    table { width: 100%; border-collapse: collapse; }
    th, td { text-align: right; white-space: nowrap; }
    th:first-child, td:first-child { text-align: left; }
    small { font-size: 65%; }
  `;
}

export function buildPrintDocument(
  card: Card,
  { format, paper, date, fontBase64 }: PrintOptions,
): PrintDocument {
  const pageSize = PAGE_SIZES[paper];
  const { styles, renderPages } = FORMATS[format];
  const pages = renderPages(card, createPrintContent(card, date));
  const stylesheet = {
    markup: `<style>${createBaseStyles(pageSize, fontBase64)}${styles}</style>`,
  };
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${card.rifle.name}</title>
        ${stylesheet}
      </head>
      <body>
        ${pages.map((page) => html`<section class="page">${page}</section>`)}
      </body>
    </html>`;
  return { ...pageSize, html: markup, fileName: createPdfFileName(card.rifle.name, date) };
}
