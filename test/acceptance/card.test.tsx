import { fireEvent, screen, within } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../src/domain/time';
import { METRIC, WEAKEST_LOAD } from '../createCard';
import { createHandloadSeed, createRifle } from '../fakes/records';
import {
  chooseOption,
  getCardRow,
  listRowRanges,
  openTab,
  pressControl,
  renderApp,
  runAndSettle,
} from '../renderApp';

test('a row is one sentence with units and directions', async () => {
  await renderApp(createHandloadSeed());
  // Reference case typical-01: −15.86 in, 7.33 in of drift and 2073 fps at 300 yd.
  expect(getCardRow(300)).toHaveAccessibleName(
    '300 yards: path 15.9 inches low; dial up 20 clicks, 5.00 MOA, or hold 15.9 inches high; wind drift 7.3 inches, 2.3 MOA; 2073 feet per second; 1671 foot-pounds.',
  );
});

test('paging forward and back visits every row', async () => {
  await renderApp({ rifles: [createRifle({ rangeEnd: 1000 })] });
  const firstPage = listRowRanges();
  const visitedRanges = new Set(firstPage);
  for (const name of ['Farther', 'Farther', 'Nearer', 'Nearer']) {
    await pressControl(name);
    listRowRanges().forEach((range) => visitedRanges.add(range));
  }
  expect(visitedRanges.size).toBe(19);
  expect(listRowRanges()).toEqual(firstPage);
});

test('the table shows only the whole rows that fit', async () => {
  await renderApp({ rifles: [createRifle()] });
  await fireEvent(getCardRow(100).parent.parent, 'layout', {
    nativeEvent: { layout: { height: 230 } },
  });
  expect(listRowRanges()).toEqual([100, 150, 200]);
});

test('the picker switches the card to another rifle', async () => {
  await renderApp({
    rifles: [
      createRifle(),
      createRifle({ id: 'rifle-2', name: 'Varmint', isActive: false, rangeEnd: 200 }),
    ],
  });
  await pressControl(/Switch rifle/);
  await chooseOption(/^Varmint/);
  expect(listRowRanges()).toEqual([100, 150, 200]);
});

test('a path above the zone is reported under the point-blank range', async () => {
  await renderApp(createHandloadSeed({ zeroRangeYd: 300, vitalZoneIn: 4 }));
  expect(screen.getByText('Above the zone from 41 to 278 yd, up to 6.6 in high')).toBeOnTheScreen();
});

test('an interval that ends before 25 yd is no point-blank range', async () => {
  await renderApp(createHandloadSeed({ zeroRangeYd: 600, vitalZoneIn: 2 }));
  expect(screen.getByText('No point-blank range for this zone')).toBeOnTheScreen();
});

test('an unreachable row shows no number but its range', async () => {
  await renderApp(createHandloadSeed({ rangeStart: 700, rangeEnd: 800 }, WEAKEST_LOAD));
  const row = within(getCardRow(800));
  expect(row.getByText('Out of reach')).toBeOnTheScreen();
  expect(row.getAllByText(/\d/)).toHaveLength(1);
});

test('an unreachable zero shows its cause in place of the table', async () => {
  await renderApp(createHandloadSeed({ zeroRangeYd: 600 }, WEAKEST_LOAD));
  expect(screen.getByText(/This load cannot be zeroed at 600 yd/)).toBeOnTheScreen();
});

test('a subsonic row beyond 800 yd has both tags', async () => {
  await renderApp(createHandloadSeed({ rangeStart: 1000, rangeEnd: 1100 }));
  expect(within(getCardRow(1000)).getAllByText(/REFERENCE|TRANSONIC/)).toHaveLength(2);
});

test('a holdover rifle shows the hold beside the path and the clicks', async () => {
  await renderApp(createHandloadSeed({ correctionMode: 'holdover' }));
  expect(getCardRow(300)).toHaveTextContent(/−15\.9.*15\.9high20/);
});

test('a turret rifle leads with the engraved figure', async () => {
  await renderApp(
    createHandloadSeed({ correctionMode: 'dial', dialUnit: 'MRAD', clickValue: 0.1 }),
  );
  expect(getCardRow(300)).toHaveAccessibleName(/dial up 1\.5 MRAD, 15 clicks/);
});

test('the card marks where the bullet falls below a minimum', async () => {
  // Reference case typical-01: 2073 fps at 300 yd and 1913 fps at 400 yd.
  await renderApp(createHandloadSeed({ minVelocityFps: 2000 }));
  expect(screen.getByText(/^Below your minimum velocity past 34\d yd$/)).toBeOnTheScreen();
  expect(getCardRow(300)).not.toHaveAccessibleName(/below your minimum/);
  expect(getCardRow(350)).toHaveAccessibleName(/below your minimum velocity/);
});

test('a metric card uses metric units throughout', async () => {
  await renderApp({ ...createHandloadSeed(), settings: METRIC });
  expect(getCardRow(300)).toHaveAccessibleName(
    /^300 metres: .*centimetres.*metres per second; \d+ joules/,
  );
  expect(screen.queryAllByText(/\b(yd|fps|mph|in)\b/i, { includeHiddenElements: true })).toEqual(
    [],
  );
});

test('the footer opens the conditions', async () => {
  await renderApp({ rifles: [createRifle()] });
  await pressControl(/^Standard atmosphere/);
  expect(screen.getByRole('switch', { name: /Local conditions/ })).toBeOnTheScreen();
});

describe('the screen', () => {
  test('may sleep three minutes after the last touch', async () => {
    const { clock, keepAwake } = await renderApp({ rifles: [createRifle()] });
    await runAndSettle(() => clock.advanceTime(2 * MS_PER_MINUTE));
    await fireEvent(screen.getByText('POINT-BLANK RANGE'), 'touchStart');

    await runAndSettle(() => clock.advanceTime(2 * MS_PER_MINUTE));
    expect(keepAwake.activeTags.size).toBe(1);
    await runAndSettle(() => clock.advanceTime(MS_PER_MINUTE));
    expect(keepAwake.activeTags.size).toBe(0);
  });

  test('may sleep on another tab', async () => {
    const { keepAwake } = await renderApp({ rifles: [createRifle()] });
    await openTab('Rifles');
    expect(keepAwake.activeTags.size).toBe(0);
  });

  test('stays awake on the Shot screen', async () => {
    const { keepAwake } = await renderApp({ rifles: [createRifle()] });
    await pressControl('Shot');
    expect(keepAwake.activeTags.size).toBe(1);
  });
});
