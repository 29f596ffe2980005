import cartridgesJson from './data/cartridges.json';
import factoryLoadsJson from './data/factory-loads.json';
import type { Cartridge, CustomLoad, FactoryLoad, Load, LoadRef } from './load';

/** In order of bore. */
export const CARTRIDGES: readonly Cartridge[] = cartridgesJson;

/** In order of cartridge, maker and weight. `library.test.ts` validates the file. */
export const FACTORY_LOADS = factoryLoadsJson as readonly FactoryLoad[];

const cartridgesById = new Map(CARTRIDGES.map((cartridge) => [cartridge.id, cartridge]));
const factoryLoadsById = new Map(FACTORY_LOADS.map((load) => [load.id, load]));

export function getCartridge(id: string): Cartridge {
  const cartridge = cartridgesById.get(id);
  if (!cartridge) throw new Error(`No cartridge has id "${id}"`);
  return cartridge;
}

export function findLoad(ref: LoadRef, customLoads: readonly CustomLoad[]): Load | undefined {
  return ref.kind === 'factory'
    ? factoryLoadsById.get(ref.id)
    : customLoads.find((load) => load.id === ref.id);
}

/** For references in validated user data, which never dangle. */
export function getLoad(ref: LoadRef, customLoads: readonly CustomLoad[]): Load {
  const load = findLoad(ref, customLoads);
  if (!load) throw new Error(`No ${ref.kind} load has id "${ref.id}"`);
  return load;
}

/** The number of loads for each value of `key`. */
export function countLoadsBy(
  loads: readonly FactoryLoad[],
  key: 'maker' | 'cartridgeId',
): Map<string, number> {
  const counts = new Map<string, number>();
  loads.forEach((load) => counts.set(load[key], (counts.get(load[key]) ?? 0) + 1));
  return counts;
}
