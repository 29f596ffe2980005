import { CARTRIDGES, countLoadsBy, FACTORY_LOADS } from '../../../domain/loads/library';
import type { Cartridge, CustomLoad, Load } from '../../../domain/loads/load';
import { searchCustomLoads, searchLibrary } from '../../../domain/loads/search';
import { formatCount } from '../../../domain/units/format';

/** A broad query such as "3" would otherwise push every load off the screen. */
const MAX_CARTRIDGE_RESULT_COUNT = 4;

export type PickerItem = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'customLoads' }
  | { kind: 'cartridge'; cartridge: Cartridge; loadCount: number }
  | { kind: 'load'; load: Load }
);

export interface PickerQuery {
  text: string;
  maker: string | null;
  /** Restricts the list to one cartridge's loads. */
  cartridgeId: string | undefined;
  ownCartridgeIds: readonly string[];
  customLoads: readonly CustomLoad[];
}

export interface PickerContent {
  items: PickerItem[];
  /** Of the loads that match before the maker filter. Null while cartridges are browsed. */
  loadCountsByMaker: Map<string, number> | null;
}

const createLoadItem = (load: Load): PickerItem => ({ key: load.id, kind: 'load', load });

function createSection(key: string, title: string, items: PickerItem[]): PickerItem[] {
  return items.length === 0 ? [] : [{ key: `heading:${key}`, kind: 'heading', title }, ...items];
}

let loadCountsByCartridge: Map<string, number> | undefined;

function createCartridgeItem(cartridge: Cartridge): PickerItem {
  loadCountsByCartridge ??= countLoadsBy(FACTORY_LOADS, 'cartridgeId');
  return {
    key: cartridge.id,
    kind: 'cartridge',
    cartridge,
    loadCount: loadCountsByCartridge.get(cartridge.id) ?? 0,
  };
}

function listCartridges({ ownCartridgeIds, customLoads }: PickerQuery): PickerItem[] {
  const items = CARTRIDGES.map(createCartridgeItem);
  const ownItems = items.filter(({ key }) => ownCartridgeIds.includes(key));
  const otherItems = items.filter((item) => !ownItems.includes(item));
  return [
    ...(customLoads.length > 0 ? [{ key: 'customLoads', kind: 'customLoads' } as const] : []),
    ...createSection('own', 'Your cartridges', ownItems),
    ...createSection('other', ownItems.length > 0 ? 'Other cartridges' : 'Cartridges', otherItems),
  ];
}

export function buildPickerContent(query: PickerQuery): PickerContent {
  const { text, maker, cartridgeId } = query;
  if (!cartridgeId && text.trim() === '')
    return { items: listCartridges(query), loadCountsByMaker: null };

  const result = searchLibrary(text, query.ownCartridgeIds);

  const matches = cartridgeId
    ? result.loads
        .filter((load) => load.cartridgeId === cartridgeId)
        .sort((first, second) => first.bulletGr - second.bulletGr)
    : result.loads;
  const loadCountsByMaker = countLoadsBy(matches, 'maker');
  const loadItems = (maker ? matches.filter((load) => load.maker === maker) : matches).map(
    createLoadItem,
  );
  if (cartridgeId || maker) return { items: loadItems, loadCountsByMaker };

  const cartridgeItems = result.cartridges
    .slice(0, MAX_CARTRIDGE_RESULT_COUNT)
    .map(createCartridgeItem);
  const items = createSection('cartridges', 'Cartridges', cartridgeItems).concat(
    createSection(
      'custom',
      'My loads',
      searchCustomLoads(text, query.customLoads).map(createLoadItem),
    ),
    createSection('loads', formatCount(loadItems.length, 'factory load'), loadItems),
  );
  return { items, loadCountsByMaker };
}
