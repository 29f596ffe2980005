import { formatFixed, formatQuantity, joinDetails } from '../units/format';
import { UNITS, type UnitSystem } from '../units/units';
import { getCartridge } from './library';
import { isCustomLoad, resolveMuzzleVelocity, type Load, type MuzzleVelocity } from './load';

/** The cartridge's name, or a custom load's label. */
export function getCartridgeLabel(load: Load): string {
  return isCustomLoad(load) ? load.label : getCartridge(load.cartridgeId).name;
}

export function formatGrams(bulletGr: number): string {
  return formatQuantity(bulletGr, UNITS.gram, 1);
}

/** "143 gr", or "143 gr (9.3 g)" in the metric system. */
function formatBulletWeight(bulletGr: number, units: UnitSystem): string {
  const grainsText = formatQuantity(bulletGr, UNITS.grain, 1);
  return units.id === 'm' ? `${grainsText} (${formatGrams(bulletGr)})` : grainsText;
}

/** "Hornady 143 gr Precision Hunter ELD-X". */
export function formatLoadName(load: Load, units: UnitSystem): string {
  const weightText = formatBulletWeight(load.bulletGr, units);
  return isCustomLoad(load)
    ? `${load.label}, ${weightText}`
    : `${load.maker} ${weightText} ${load.product}`;
}

/** `formatLoadName`, preceded by a factory load's cartridge. */
export function formatLoadWithCartridge(load: Load, units: UnitSystem): string {
  return joinDetails(!isCustomLoad(load) && getCartridgeLabel(load), formatLoadName(load, units));
}

export function formatBallisticCoefficient({
  bc,
  dragModel,
}: Pick<Load, 'bc' | 'dragModel'>): string {
  return `BC ${formatFixed(bc, 3)} ${dragModel}`;
}

/** "2700 fps · BC 0.314 G7 · 24 in barrel". */
export function formatLoadFigures(load: Load, units: UnitSystem): string {
  const velocity = resolveMuzzleVelocity(load, null);
  const testBarrelIn = isCustomLoad(load) ? null : load.testBarrelIn;
  const barrelDecimals = units.id === 'yd' ? 1 : 0;
  return joinDetails(
    formatQuantity(velocity.fps, units.velocity),
    formatBallisticCoefficient(load),
    testBarrelIn !== null && `${formatQuantity(testBarrelIn, units.length, barrelDecimals)} barrel`,
    velocity.source === 'chronograph' && 'measured',
  );
}

/** "2700 fps from the box", "2650 fps measured". */
export function formatMuzzleVelocity({ fps, source }: MuzzleVelocity, units: UnitSystem): string {
  const sourceText = source === 'published' ? 'from the box' : 'measured';
  return `${formatQuantity(fps, units.velocity)} ${sourceText}`;
}
