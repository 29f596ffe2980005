/**
 * Text is indexed as one string of terms, each preceded by `TERM_START`. A term is the text from
 * the start of a word onward, without punctuation or spaces: "Core-Lokt Tipped" gives
 * "|corelokttipped|lokttipped|tipped". A query token matches when a term starts with it, so
 * "corelokt" and "core lokt" both match, and "65" does not match "165".
 */
const TERM_START = '|';

/** A run of capitals, a capitalized or lower-case word, or a number with its decimals. */
const WORD = /[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+(?:[.,]\d+)?/g;

/** Words that hunters add and no product name needs. */
const IGNORED_TOKENS = new Set(['cal', 'caliber', 'calibre', 'gr', 'grain', 'grains', 'and']);

const removePunctuation = (text: string): string =>
  text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export function buildTerms(text: string): string {
  const words = (text.match(WORD) ?? []).map((word) => word.toLowerCase().replace(/[.,]/, ''));
  return words.map((_, index) => TERM_START + words.slice(index).join('')).join('');
}

/** Terms of user text, which can hold letters that `WORD` does not match. */
export function buildLabelTerms(label: string): string {
  const wholeWordTerms = label.split(/\s+/).map((word) => TERM_START + removePunctuation(word));
  return buildTerms(label) + wholeWordTerms.join('');
}

/** Splits a query into tokens, each ready for `terms.includes(token)`. */
export function tokenizeQuery(query: string): string[] {
  return query
    .toLowerCase()
    .replace(/(\d[.,]\d+)\s*mm\b/g, '$1') // "6.5mm"; in "7mm" the unit is part of the name.
    .replace(/(\d)(gr|grains?|cal)\b/g, '$1')
    .split(/\s+/)
    .map(removePunctuation)
    .filter((token) => token !== '' && !IGNORED_TOKENS.has(token))
    .map((token) => TERM_START + token);
}

/** The token that matches `tokens` as consecutive words. */
export function joinTokens(tokens: readonly string[]): string {
  return TERM_START + tokens.map((token) => token.slice(TERM_START.length)).join('');
}
