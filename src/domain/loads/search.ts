import { CARTRIDGES, FACTORY_LOADS } from './library';
import type { Cartridge, CustomLoad, FactoryLoad } from './load';
import { buildLabelTerms, buildTerms, joinTokens, tokenizeQuery } from './searchTerms';

const MAKER_ALIASES: Record<string, string> = { 'Sellier & Bellot': 'S&B', PPU: 'Prvi Partizan' };

/** A misspelled word is retried with up to this many final letters removed: "creedmore". */
const MAX_TRIMMED_LETTER_COUNT = 2;
const TRIMMABLE_TOKEN = /[a-z]{6}$/;

interface IndexedLoad<Item> {
  load: Item;
  terms: string;
}

interface IndexedCartridge {
  cartridge: Cartridge;
  terms: string;
  loads: IndexedLoad<FactoryLoad>[];
}

export interface SearchIndex {
  cartridges: IndexedCartridge[];
  /** The terms of every name in the library. */
  vocabulary: string;
}

export interface SearchResult {
  cartridges: Cartridge[];
  loads: FactoryLoad[];
}

export function buildSearchIndex(): SearchIndex {
  // The library repeats a few hundred names, so the terms of each are built once.
  const termsByText = new Map<string, string>();
  function getTerms(text: string): string {
    const terms = termsByText.get(text) ?? buildTerms(text);
    termsByText.set(text, terms);
    return terms;
  }

  const entriesById = new Map<string, IndexedCartridge>();
  for (const cartridge of CARTRIDGES) {
    const terms = [cartridge.name, ...cartridge.aliases].map(getTerms).join('');
    entriesById.set(cartridge.id, { cartridge, terms, loads: [] });
  }
  for (const load of FACTORY_LOADS) {
    const texts = [
      load.maker,
      MAKER_ALIASES[load.maker] ?? '',
      load.product,
      String(load.bulletGr),
    ];
    entriesById.get(load.cartridgeId)?.loads.push({ load, terms: texts.map(getTerms).join('') });
  }
  return { cartridges: [...entriesById.values()], vocabulary: [...termsByText.values()].join('') };
}

let cachedIndex: SearchIndex | undefined;

/** Builds the index on first use, which keeps it out of the app's launch. */
export function getSearchIndex(): SearchIndex {
  cachedIndex ??= buildSearchIndex();
  return cachedIndex;
}

function correctSpelling(token: string, vocabulary: string): string {
  let candidate = token;
  for (let trimmedCount = 0; trimmedCount <= MAX_TRIMMED_LETTER_COUNT; trimmedCount++) {
    if (vocabulary.includes(candidate)) return candidate;
    if (!TRIMMABLE_TOKEN.test(candidate)) break;
    candidate = candidate.slice(0, -1);
  }
  return token;
}

/**
 * The cartridges and loads that match every word of `query`. Cartridges rank by, in order:
 * 1. how many words they match, so that "6.5" lists 6.5 mm loads before 65 gr ones;
 * 2. whether they match those words as a phrase, so that "300 win mag" precedes "300 Win Short Mag";
 * 3. whether they are in `preferredCartridgeIds`.
 */
export function searchLibrary(
  query: string,
  preferredCartridgeIds: readonly string[] = [],
): SearchResult {
  const index = getSearchIndex();
  const tokens = tokenizeQuery(query).map((token) => correctSpelling(token, index.vocabulary));
  const rankedEntries = index.cartridges
    .map((entry) => {
      const cartridgeTokens = tokens.filter((token) => entry.terms.includes(token));
      const loadTokens = tokens.filter((token) => !cartridgeTokens.includes(token));
      const isPhraseMatch = entry.terms.includes(joinTokens(cartridgeTokens));
      const isPreferred = preferredCartridgeIds.includes(entry.cartridge.id);
      return {
        entry,
        loadTokens,
        rank: 4 * loadTokens.length - 2 * Number(isPhraseMatch) - Number(isPreferred),
      };
    })
    .sort((first, second) => first.rank - second.rank);

  const result: SearchResult = { cartridges: [], loads: [] };
  for (const { entry, loadTokens } of rankedEntries) {
    if (loadTokens.length === 0) result.cartridges.push(entry.cartridge);
    result.loads.push(...selectMatches(entry.loads, loadTokens));
  }
  return result;
}

export function searchCustomLoads(query: string, loads: readonly CustomLoad[]): CustomLoad[] {
  const indexedLoads = loads.map((load) => ({ load, terms: getCustomLoadTerms(load) }));
  return selectMatches(indexedLoads, tokenizeQuery(query));
}

const termsByCustomLoad = new WeakMap<CustomLoad, string>();

function getCustomLoadTerms(load: CustomLoad): string {
  const terms = termsByCustomLoad.get(load) ?? buildLabelTerms(`${load.label} ${load.bulletGr}`);
  termsByCustomLoad.set(load, terms);
  return terms;
}

/** The loads that match every token. */
function selectMatches<Item>(indexedLoads: IndexedLoad<Item>[], tokens: readonly string[]): Item[] {
  return tokens
    .reduce((matches, token) => matches.filter(({ terms }) => terms.includes(token)), indexedLoads)
    .map(({ load }) => load);
}
