import { expect, test } from '@playwright/test';

import {
  chooseBackupFile,
  downloadBackup,
  dragLine,
  emulatePhone,
  fillFields,
  findControl,
  openApp,
  openTab,
  PHONES,
  press,
  typeOnKeypad,
} from './app';

/** Longer than the app's transitions. */
const SETTLE_MS = 350;

async function pageToEnd(page) {
  while (await findControl(page, 'Farther').isEnabled()) await press(page, 'Farther');
}

async function openRifleForm(page) {
  await openTab(page, 'Rifles');
  await press(page, /^Edit (Tikka|Sako)/);
}

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await press(page, name);
}

const scrollToText = (page, text) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));

async function captureCardPages(page, capture) {
  await capture('card');
  await pageToEnd(page);
  await capture('card-last-page');
}

async function captureLookupFailure(page, capture) {
  await openTab(page, 'Settings');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('settings');
}

async function captureBarometerFailure(page, capture) {
  await openSetting(page, 'Enter conditions myself');
  await press(page, 'Read this phone');
  await page.getByRole('alert').evaluate((element) => element.scrollIntoView());
  await capture('form');
}

async function captureCardAndChart(page, capture) {
  await capture('card');
  await press(page, /oint-blank range/);
  await capture('point-blank');
}

/** Each walk starts in a preview scenario and captures the states that it passes through. */
const WALKS = [
  [
    'empty',
    async (page, capture) => {
      await capture('card');
      await openTab(page, 'Rifles');
      await capture('rifles');
      await openSetting(page, 'Add the widget');
      await capture('widget');
      await press(page, 'Back');
      await press(page, 'Back up and restore');
      await capture('backup');
    },
  ],
  [
    'empty',
    async (page, capture) => {
      await press(page, 'Add a rifle');
      await capture('form');
      await fillFields(page, { 'Muzzle velocity': '6000', End: '1600' });
      await press(page, 'Save rifle');
      await capture('form-errors');
      await press(page, 'Back');
      await capture('form-discard');
      await press(page, 'Keep editing');
      await press(page, 'Choose a load');
      await capture('cartridges');
      await fillFields(page, { 'Search loads': '30-06 core lokt 180' });
      await capture('search');
      await fillFields(page, { 'Search loads': 'zzz' });
      await capture('search-no-result');
      await fillFields(page, { 'Search loads': '308' });
      await capture('search-cartridge');
      await press(page, /^\.308 Winchester$/);
      await capture('loads');
      await press(page, 'Makers');
      await capture('makers');
      await press(page, 'Cancel');
      await press(page, 'Enter my own');
      await fillFields(page, { BC: '0.5' });
      await press(page, 'G7', 'radio');
      await capture('custom-load');
      await press(page, 'No BC on the box');
      await press(page, 'Work out BC');
      await capture('custom-load-derive');
    },
  ],
  [
    'hunter',
    async (page, capture) => {
      await capture('card');
      await press(page, 'Tikka T3x');
      await capture('rifle-picker');
      await press(page, 'Cancel');
      await press(page, 'Point-blank range');
      await capture('point-blank');
      await press(page, 'I have re-zeroed');
      await capture('point-blank-confirm');
      await press(page, 'Record zero');
      await scrollToText(page, 'Max PBR peaks');
      await capture('point-blank-recorded');
    },
  ],
  [
    'hunter',
    async (page, capture) => {
      await press(page, 'Shot');
      await capture('shot-empty');
      await typeOnKeypad(page, '220');
      await capture('shot-dead-on');
      await press(page, 'Clear');
      await typeOnKeypad(page, '347');
      await press(page, 'Angle', 'radio');
      await press(page, 'Measure');
      await capture('shot-inclinometer');
      await press(page, 'Use angle');
      await capture('shot-angle');
      await press(page, 'Wind', 'radio');
      await typeOnKeypad(page, '8');
      await capture('shot-wind');
      await press(page, /^Clock/);
      await capture('shot-clock');
      await press(page, '10 o’clock', 'radio');
      await press(page, 'Range', 'radio');
      await typeOnKeypad(page, '1500');
      await capture('shot-reference');
      await press(page, '+25');
      await capture('shot-over-limit');
    },
  ],
  [
    'hunter',
    async (page, capture) => {
      await openTab(page, 'Rifles');
      await capture('rifles');
      await press(page, 'Delete Tikka');
      await capture('rifles-delete');
      await press(page, 'Cancel');
      await openRifleForm(page);
      await capture('form');
      await press(page, 'More');
      await scrollToText(page, 'Holdover suits');
      await capture('form-ranges');
      await press(page, 'Use current');
      await scrollToText(page, 'Twist, one turn');
      await capture('form-more');
      await press(page, 'Measure');
      await capture('ruler');
      await dragLine(page, 'Bolt centre', -300);
      await press(page, /^Use$/);
      await capture('ruler-refused');
      await press(page, 'Back');
      await press(page, 'Hornady');
      await capture('cartridges');
      await press(page, 'My loads');
      await capture('my-loads');
      await press(page, 'Delete .308');
      await capture('my-loads-in-use');
      await press(page, 'OK');
      await press(page, 'Practice load');
      await capture('form-load-changed');
    },
  ],
  [
    'hunter',
    async (page, capture) => {
      await press(page, 'Print');
      await capture('print');
      await press(page, 'Back');
      await openTab(page, 'Rifles');
      await press(page, 'True the velocity');
      await capture('truing');
      await fillFields(page, { Range: '300', 'Dialled up': '11' });
      await press(page, 'I shot in', 'checkbox');
      await press(page, 'Find the velocity');
      await capture('truing-refused');
      await fillFields(page, { Range: '600', 'Dialled up': '49' });
      await press(page, 'Find the velocity');
      await capture('truing-result');
    },
  ],
  [
    'hunter',
    async (page, capture) => {
      await openTab(page, 'Settings');
      await capture('settings');
      for (const [name, fileName] of [
        ['Enter conditions', 'manual'],
        ['Add the widget', 'widget'],
        ['About the physics', 'about'],
      ]) {
        await press(page, name);
        await capture(fileName);
        await press(page, /^Back$/);
      }
      await press(page, 'Back up and restore');
      const backupText = await downloadBackup(page);
      await chooseBackupFile(page, backupText.replace('"zeroRangeYd": 200', '"zeroRangeYd": 900'));
      await capture('backup-refused');
      await chooseBackupFile(
        page,
        backupText
          .replace('"zeroRangeYd": 200', '"zeroRangeYd": 100')
          .replace('rifle-3', 'rifle-4'),
      );
      await capture('backup-conflict');
    },
  ],
  [
    'metric',
    async (page, capture) => {
      await captureCardPages(page, capture);
      await press(page, /^1371 metres/);
      await capture('shot');
      await press(page, 'Back');
      await press(page, 'Point-blank range');
      await capture('point-blank');
      await press(page, 'Back');
      await openRifleForm(page);
      await capture('form');
      await press(page, 'Measure');
      await capture('ruler');
      await press(page, 'Back');
      await press(page, 'Norma');
      await press(page, /^\.308 Winchester$/);
      await capture('loads');
    },
  ],
  [
    'holdover',
    async (page, capture) => {
      await capture('card');
      await press(page, /^200 yards/);
      await capture('shot');
      await press(page, 'Back');
      await pageToEnd(page);
      await capture('card-last-page');
      await openSetting(page, 'Add the widget');
      await capture('widget');
    },
  ],
  ...['long-range', 'turret', 'rimfire', 'out-of-reach'].map((scenario) => [
    scenario,
    captureCardPages,
  ]),
  ...['above-zone', 'no-point-blank'].map((scenario) => [scenario, captureCardAndChart]),
  ...['unreachable-zero', 'database-newer'].map((scenario) => [
    scenario,
    (_page, capture) => capture('screen'),
  ]),
  ...['manual', 'weather-fresh', 'weather-cached', 'weather-offline', 'weather-offline-manual'].map(
    (scenario) => [
      scenario,
      async (page, capture) => {
        await capture('card');
        await openTab(page, 'Settings');
        await capture('settings');
      },
    ],
  ),
  [
    'weather-expired',
    async (page, capture) => {
      await capture('card');
      await press(page, 'Keep the last values');
      await capture('keep');
    },
  ],
  [
    'weather-timeout',
    async (page, capture) => {
      await openTab(page, 'Settings');
      await capture('looking-up');
      await captureLookupFailure(page, capture);
    },
  ],
  ...[
    'weather-400',
    'weather-429',
    'weather-503',
    'weather-not-json',
    'weather-null-values',
    'location-denied',
    'location-off',
    'location-no-fix',
  ].map((scenario) => [scenario, captureLookupFailure]),
  ...['barometer-denied', 'barometer-timeout'].map((scenario) => [
    scenario,
    captureBarometerFailure,
  ]),
  [
    'uncalibrated',
    async (page, capture) => {
      await openRifleForm(page);
      await press(page, 'Measure');
      await capture('calibrate');
      await dragLine(page, 'Bottom of card', -250);
      await press(page, /^Save$/);
      await capture('calibrate-refused');
    },
  ],
  [
    'screen-changed',
    async (page, capture) => {
      await openSetting(page, 'Calibrate the ruler');
      await capture('calibrate');
    },
  ],
  [
    'android',
    async (page, capture) => {
      await openSetting(page, 'Add the widget');
      await capture('widget');
    },
  ],
  [
    'write-failure',
    async (page, capture) => {
      await openTab(page, 'Rifles');
      await press(page, 'Set active: Elk', 'radio');
      await capture('rifles');
      await expect(page.getByText('Could not save')).toBeHidden();
      await openRifleForm(page);
      await press(page, 'Save rifle');
      await capture('form');
    },
  ],
  [
    'database-unreadable',
    async (page, capture) => {
      await capture('screen');
      await press(page, 'Start afresh');
      await capture('confirm');
    },
  ],
  [
    'print-failure',
    async (page, capture) => {
      await press(page, 'Print');
      await press(page, 'Print');
      await capture('print');
    },
  ],
  [
    'render-failure',
    async (page, capture) => {
      await openTab(page, 'Settings');
      await capture('screen');
    },
  ],
];

for (const phone of PHONES) {
  const sizeName = `${phone.width}x${phone.height}`;
  for (const [index, [scenario, walk]] of WALKS.entries()) {
    test(`captures walk ${index + 1} (${scenario}) at ${sizeName}`, async ({ page }) => {
      await emulatePhone(page, phone);
      await openApp(page, scenario);
      await walk(page, async (name) => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${sizeName}/${scenario}--${name}.png` });
      });
    });
  }
}
