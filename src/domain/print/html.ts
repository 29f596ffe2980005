import escapeHtml from 'escape-html';

/** Markup that is safe to embed. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | null | false;

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(({ markup }) => markup).join('');
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + renderValue(values[index] ?? null));
  return { markup: parts.join('') };
}
