import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '../../src/domain/time';
import { buildIosTimeline } from '../../src/widget/iosTimeline';
import { METRIC } from '../createCard';
import { START_TIME_MS } from '../fakes/clock';
import { createHandloadSeed, createObservation, createRifle } from '../fakes/records';
import { getCardRow, openSetting, renderApp, runAndSettle } from '../renderApp';
import { listTexts, renderAndroidWidget, renderIosProps, renderIosWidget } from '../renderWidgets';

const RIFLE = createRifle({ sightHeightIn: 1.75, zeroRangeYd: 200, vitalZoneIn: 8 });

const createIosRenderer = (family) => (payload, timeMs) => renderIosWidget(payload, family, timeMs);
const createAndroidRenderer = (size) => (payload, timeMs) =>
  renderAndroidWidget(payload, size, timeMs);

const LARGE_WIDGETS = [
  ['iOS large', createIosRenderer('systemLarge')],
  ['Android tall', createAndroidRenderer({ width: 320, height: 300 })],
];
const TABLE_WIDGETS = [
  ...LARGE_WIDGETS,
  ['iOS medium', createIosRenderer('systemMedium')],
  ['iOS lock screen', createIosRenderer('accessoryRectangular')],
  ['Android short', createAndroidRenderer({ width: 250, height: 110 })],
];

async function publishPayload(seed, configure = undefined) {
  return (await renderApp(seed, configure)).widget.payloads.at(-1);
}

describe.each(TABLE_WIDGETS)('the %s widget', (_name, renderWidget) => {
  const renderText = async (seed) => listTexts(renderWidget(await publishPayload(seed))).join(' ');

  test('12. shows the rifle name, the point-blank range and six rows', async () => {
    const text = await renderText({ rifles: [RIFLE] });

    expect(text).toContain('Tikka T3x PBR 0–261 yd yd in clicks 100 +1.8 ▼7 150 +1.6 ▼4 200 0.0 0');
    expect(text).toContain('250 −3.1 ▲5 300 −7.8 ▲10 350 −14.1 ▲15');
    expect(text).not.toContain('400');
  });

  test('says when no rifle is set', async () => {
    expect(await renderText(undefined)).toContain('No rifle set');
  });

  test('says when there is no point-blank range', async () => {
    expect(await renderText(createHandloadSeed({ zeroRangeYd: 600, vitalZoneIn: 2 }))).toContain(
      'PBR none',
    );
  });

  test('shows a two-row card under one set of metric headings', async () => {
    const text = await renderText({ rifles: [{ ...RIFLE, rangeEnd: 150 }], settings: METRIC });
    expect(text.match(/m cm clicks/g)).toHaveLength(1);
  });

  test('marks reference rows', async () => {
    const text = await renderText({
      rifles: [{ ...RIFLE, rangeStart: 800, rangeStep: 100, rangeEnd: 1500 }],
    });
    expect(text).toMatch(/yd \*ref .* 800 \S+ \S+ 900\* .* 1300\* /);
  });
});

describe.each(LARGE_WIDGETS)('the %s widget', (_name, renderWidget) => {
  const LOCAL_SEED = {
    rifles: [RIFLE],
    settings: { isLookupEnabled: true, observation: createObservation(START_TIME_MS) },
  };

  test('names the load and the atmosphere', async () => {
    const texts = listTexts(renderWidget(await publishPayload(LOCAL_SEED)));
    expect(texts.slice(-2)).toEqual([
      'Hornady 143 gr Precision Hunter ELD-X',
      'Local conditions, fetched 06:42 · ¼ MOA clicks',
    ]);
  });

  test('switches to the standard card when the weather expires', async () => {
    const text = listTexts(
      renderWidget(await publishPayload(LOCAL_SEED), START_TIME_MS + 6 * MS_PER_HOUR),
    ).join(' ');
    expect(text).toMatch(/350 −14\.1 ▲15 .* Standard atmosphere/);
  });

  test('shows the hold of a holdover rifle', async () => {
    const payload = await publishPayload({ rifles: [{ ...RIFLE, correctionMode: 'holdover' }] });
    expect(listTexts(renderWidget(payload))).toContain('14.1 high');
  });
});

test('the inline widget puts the point-blank range before a long name', async () => {
  const name = 'N'.repeat(40);
  const payload = await publishPayload({ rifles: [{ ...RIFLE, name }] });
  expect(listTexts(renderIosWidget(payload, 'accessoryInline'))).toEqual([
    `PBR 0–261 yd · ${name}`,
  ]);
});

test('the iOS layout renders the empty props of a placeholder', () => {
  expect(listTexts(renderIosProps({}, 'systemMedium'))).toContain('Range Card');
});

test.each([[undefined], [{ rifles: [RIFLE] }]])(
  'the iOS timeline holds only property-list values (%#)',
  async (seed) => {
    const { props } = buildIosTimeline(await publishPayload(seed))[0];
    const json = JSON.stringify(props, (_key, value) => value ?? 'MISSING');
    expect(json).not.toContain('MISSING');
  },
);

test('both layouts link to the card', async () => {
  const payload = await publishPayload({ rifles: [RIFLE] });
  expect(renderIosWidget(payload, 'systemMedium').props.modifiers).toContainEqual(
    expect.objectContaining({ url: 'rangecard://card' }),
  );
  expect(renderAndroidWidget(payload, { width: 250, height: 110 }).props.clickActionData).toEqual({
    uri: 'rangecard://card',
  });
});

test('a tap on the widget returns to the Card tab', async () => {
  const services = await renderApp({ rifles: [RIFLE] });
  await openSetting('About the physics');

  await runAndSettle(services.widget.emitTap);

  expect(getCardRow(100)).toBeOnTheScreen();
});

test('the help page is for the phone’s platform', async () => {
  const { system } = await renderApp({ rifles: [RIFLE] });
  await openSetting('Add the widget');
  const expectedText =
    system.platform === 'ios' ? /tap Customize/ : /Most Android phones have no lock-screen widgets/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
