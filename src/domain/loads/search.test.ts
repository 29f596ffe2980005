import { createCustomLoad } from '../../../test/fakes/records';
import { CARTRIDGES, FACTORY_LOADS, getCartridge } from './library';
import { searchCustomLoads, searchLibrary } from './search';

const listLoadIds = (query) => searchLibrary(query).loads.map(({ id }) => id);

test.each([
  ['308', '308-win'],
  ['.308 Win.', '308-win'],
  ['308win', '308-win'],
  ['308 cal', '308-win'],
  ['6,5 creed', '6-5-creedmoor'],
  ['6.5mm Creedmore', '6-5-creedmoor'],
  ['6.5CM', '6-5-creedmoor'],
  ['30 06', '30-06'],
  ['30.06', '30-06'],
  ['7mm-08', '7mm-08-rem'],
  ['300 win mag', '300-win-mag'],
  ['9,3 x 62', '9-3x62'],
  ['22lr', '22-lr'],
  ['375 h&h', '375-hh-mag'],
])('"%s" finds cartridge %s first', (query, expectedId) => {
  expect(searchLibrary(query).cartridges[0].id).toBe(expectedId);
});

test.each(['30-06 core lokt 180', 'corelokt 180gr 3006', 'CORE-LOKT 180 grain .30-06 remington'])(
  '"%s" finds exactly the three such loads',
  (query) => {
    expect(listLoadIds(query)).toEqual([
      'remington-30-06-180gr-core-lokt-pointed-soft-point',
      'remington-30-06-180gr-core-lokt-soft-point',
      'remington-30-06-180gr-core-lokt-tipped',
    ]);
  },
);

test.each(['eldx', 'eld-x', 'ELDX'])('"%s" finds every ELD-X load and no other', (query) => {
  const expectedIds = FACTORY_LOADS.filter(({ product }) => product.includes('ELD-X')).map(
    ({ id }) => id,
  );
  expect(listLoadIds(query).sort()).toEqual(expectedIds.sort());
});

test('a weight does not match inside a larger number', () => {
  expect(searchLibrary('308 65').loads.map(({ bulletGr }) => bulletGr)).not.toContain(165);
});

test('a calibre ranks its loads before loads of that weight', () => {
  expect(searchLibrary('6.5').loads[0].cartridgeId).toMatch(/^6-5/);
});

test('preferred cartridges lead', () => {
  expect(searchLibrary('eldx', ['300-prc']).loads[0].cartridgeId).toBe('300-prc');
});

test('every cartridge is found by its name and each alias', () => {
  const missedNames = CARTRIDGES.flatMap((cartridge) =>
    [cartridge.name, ...cartridge.aliases].filter(
      (name) => !searchLibrary(name).cartridges.includes(cartridge),
    ),
  );
  expect(missedNames).toEqual([]);
});

test('every load is found by its full description', () => {
  const missedLoads = FACTORY_LOADS.filter((load) => {
    const query = `${getCartridge(load.cartridgeId).name} ${load.maker} ${load.product} ${load.bulletGr} gr`;
    return !searchLibrary(query).loads.includes(load);
  });
  expect(missedLoads).toEqual([]);
});

test('a custom load is found by a word with an accent', () => {
  const load = createCustomLoad({ label: 'Älg 9,3x62' });
  expect(searchCustomLoads('älg 9.3', [createCustomLoad(), load])).toEqual([load]);
});
