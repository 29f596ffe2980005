import { expect, test } from '@playwright/test';

import {
  chooseBackupFile,
  downloadBackup,
  dragLine,
  emulatePhone,
  fillFields,
  openApp,
  openTab,
  PHONES,
  pressControl,
  turnCardPage,
  typeOnKeypad,
} from './app';

/** Longer than the app's transitions. */
const SETTLE_MS = 350;

async function pageToEnd(page) {
  while (await turnCardPage(page));
}

async function openRifleForm(page) {
  await openTab(page, 'Rifles');
  await pressControl(page, /^Edit (Tikka|Sako)/);
}

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await pressControl(page, name);
}

const scrollToText = (page, text) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));

async function captureCardPages(page, captureScreen) {
  await captureScreen('card');
  await pageToEnd(page);
  await captureScreen('card-last-page');
}

async function captureLookupFailure(page, captureScreen) {
  await openTab(page, 'Settings');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen('settings');
}

async function captureBarometerFailure(page, captureScreen) {
  await openSetting(page, 'Enter conditions myself');
  await pressControl(page, 'Read this phone');
  await page.getByRole('alert').evaluate((element) => element.scrollIntoView());
  await captureScreen('form');
}

async function captureCardAndChart(page, captureScreen) {
  await captureScreen('card');
  await pressControl(page, /oint-blank range/);
  await captureScreen('point-blank');
}

/** Each flow starts in a preview scenario and captures the states that it passes through. */
const FLOWS = [
  [
    'empty',
    async (page, captureScreen) => {
      await captureScreen('card');
      await openTab(page, 'Rifles');
      await captureScreen('rifles');
      await openSetting(page, 'Add the widget');
      await captureScreen('widget');
      await pressControl(page, 'Back');
      await pressControl(page, 'Back up and restore');
      await captureScreen('backup');
    },
  ],
  [
    'empty',
    async (page, captureScreen) => {
      await pressControl(page, 'Add a rifle');
      await captureScreen('form');
      await fillFields(page, { 'Muzzle velocity': '6000', End: '1600' });
      await pressControl(page, 'Save rifle');
      await captureScreen('form-errors');
      await pressControl(page, 'Back');
      await captureScreen('form-discard');
      await pressControl(page, 'Keep editing');
      await pressControl(page, 'Choose a load');
      await captureScreen('cartridges');
      await fillFields(page, { 'Search loads': '30-06 core lokt 180' });
      await captureScreen('search');
      await fillFields(page, { 'Search loads': 'zzz' });
      await captureScreen('search-no-result');
      await fillFields(page, { 'Search loads': '308' });
      await captureScreen('search-cartridge');
      await pressControl(page, /^\.308 Winchester$/);
      await captureScreen('loads');
      await pressControl(page, 'Makers');
      await captureScreen('makers');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Enter my own');
      await fillFields(page, { BC: '0.5' });
      await pressControl(page, 'G7', 'radio');
      await captureScreen('custom-load');
      await pressControl(page, 'No BC on the box');
      await pressControl(page, 'Work out BC');
      await captureScreen('custom-load-derive');
    },
  ],
  [
    'hunter',
    async (page, captureScreen) => {
      await captureScreen('card');
      await pressControl(page, 'Tikka T3x');
      await captureScreen('rifle-picker');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Point-blank range');
      await captureScreen('point-blank');
      await pressControl(page, 'I have re-zeroed');
      await captureScreen('point-blank-confirm');
      await pressControl(page, 'Record zero');
      await scrollToText(page, 'Max PBR peaks');
      await captureScreen('point-blank-recorded');
    },
  ],
  [
    'hunter',
    async (page, captureScreen) => {
      await pressControl(page, 'Shot');
      await captureScreen('shot-empty');
      await typeOnKeypad(page, '220');
      await captureScreen('shot-dead-on');
      await pressControl(page, 'Clear');
      await typeOnKeypad(page, '347');
      await pressControl(page, 'Angle', 'radio');
      await pressControl(page, 'Measure');
      await captureScreen('shot-inclinometer');
      await pressControl(page, 'Use angle');
      await captureScreen('shot-angle');
      await pressControl(page, 'Wind', 'radio');
      await typeOnKeypad(page, '8');
      await captureScreen('shot-wind');
      await pressControl(page, /^Clock/);
      await captureScreen('shot-clock');
      await pressControl(page, '10 o’clock', 'radio');
      await pressControl(page, 'Range', 'radio');
      await typeOnKeypad(page, '1500');
      await captureScreen('shot-reference');
      await pressControl(page, '+25');
      await captureScreen('shot-over-limit');
    },
  ],
  [
    'hunter',
    async (page, captureScreen) => {
      await openTab(page, 'Rifles');
      await captureScreen('rifles');
      await pressControl(page, 'Delete Tikka');
      await captureScreen('rifles-delete');
      await pressControl(page, 'Cancel');
      await openRifleForm(page);
      await captureScreen('form');
      await pressControl(page, 'More');
      await scrollToText(page, 'Holdover suits');
      await captureScreen('form-ranges');
      await pressControl(page, 'Use current');
      await scrollToText(page, 'Twist, one turn');
      await captureScreen('form-more');
      await pressControl(page, 'Measure');
      await captureScreen('ruler');
      await dragLine(page, 'Bolt centre', -300);
      await pressControl(page, /^Use$/);
      await captureScreen('ruler-refused');
      await pressControl(page, 'Back');
      await pressControl(page, 'Hornady');
      await captureScreen('cartridges');
      await pressControl(page, 'My loads');
      await captureScreen('my-loads');
      await pressControl(page, 'Delete .308');
      await captureScreen('my-loads-in-use');
      await pressControl(page, 'OK');
      await pressControl(page, 'Practice load');
      await captureScreen('form-load-changed');
    },
  ],
  [
    'hunter',
    async (page, captureScreen) => {
      await pressControl(page, 'Print');
      await captureScreen('print');
      await pressControl(page, 'Back');
      await openTab(page, 'Rifles');
      await pressControl(page, 'True the velocity');
      await captureScreen('truing');
      await fillFields(page, { Range: '300', 'Dialled up': '11' });
      await pressControl(page, 'I shot in', 'checkbox');
      await pressControl(page, 'Find the velocity');
      await captureScreen('truing-refused');
      await fillFields(page, { Range: '600', 'Dialled up': '49' });
      await pressControl(page, 'Find the velocity');
      await captureScreen('truing-result');
    },
  ],
  [
    'hunter',
    async (page, captureScreen) => {
      await openTab(page, 'Settings');
      await captureScreen('settings');
      for (const [name, fileName] of [
        ['Enter conditions', 'manual'],
        ['Add the widget', 'widget'],
        ['About the physics', 'about'],
      ]) {
        await pressControl(page, name);
        await captureScreen(fileName);
        await pressControl(page, /^Back$/);
      }
      await pressControl(page, 'Back up and restore');
      const backupText = await downloadBackup(page);
      await chooseBackupFile(page, backupText.replace('"zeroRangeYd": 200', '"zeroRangeYd": 900'));
      await captureScreen('backup-refused');
      await chooseBackupFile(
        page,
        backupText
          .replace('"zeroRangeYd": 200', '"zeroRangeYd": 100')
          .replace('rifle-3', 'rifle-4'),
      );
      await captureScreen('backup-conflict');
    },
  ],
  [
    'metric',
    async (page, captureScreen) => {
      await captureCardPages(page, captureScreen);
      await pressControl(page, /^1371 metres/);
      await captureScreen('shot');
      await pressControl(page, 'Back');
      await pressControl(page, 'Point-blank range');
      await captureScreen('point-blank');
      await pressControl(page, 'Back');
      await openRifleForm(page);
      await captureScreen('form');
      await pressControl(page, 'Measure');
      await captureScreen('ruler');
      await pressControl(page, 'Back');
      await pressControl(page, 'Norma');
      await pressControl(page, /^\.308 Winchester$/);
      await captureScreen('loads');
    },
  ],
  [
    'holdover',
    async (page, captureScreen) => {
      await captureScreen('card');
      await pressControl(page, /^200 yards/);
      await captureScreen('shot');
      await pressControl(page, 'Back');
      await pageToEnd(page);
      await captureScreen('card-last-page');
      await openSetting(page, 'Add the widget');
      await captureScreen('widget');
    },
  ],
  ...['long-range', 'turret', 'rimfire', 'out-of-reach'].map((scenario) => [
    scenario,
    captureCardPages,
  ]),
  ...['above-zone', 'no-point-blank'].map((scenario) => [scenario, captureCardAndChart]),
  ...['unreachable-zero', 'database-newer'].map((scenario) => [
    scenario,
    (_page, captureScreen) => captureScreen('screen'),
  ]),
  ...['manual', 'weather-fresh', 'weather-cached', 'weather-offline', 'weather-offline-manual'].map(
    (scenario) => [
      scenario,
      async (page, captureScreen) => {
        await captureScreen('card');
        await openTab(page, 'Settings');
        await captureScreen('settings');
      },
    ],
  ),
  [
    'weather-expired',
    async (page, captureScreen) => {
      await captureScreen('card');
      await pressControl(page, 'Keep the last values');
      await captureScreen('keep');
    },
  ],
  [
    'weather-timeout',
    async (page, captureScreen) => {
      await openTab(page, 'Settings');
      await captureScreen('looking-up');
      await captureLookupFailure(page, captureScreen);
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
    async (page, captureScreen) => {
      await openRifleForm(page);
      await pressControl(page, 'Measure');
      await captureScreen('calibrate');
      await dragLine(page, 'Bottom of card', -250);
      await pressControl(page, /^Save$/);
      await captureScreen('calibrate-refused');
    },
  ],
  [
    'screen-changed',
    async (page, captureScreen) => {
      await openSetting(page, 'Calibrate the ruler');
      await captureScreen('calibrate');
    },
  ],
  [
    'android',
    async (page, captureScreen) => {
      await openSetting(page, 'Add the widget');
      await captureScreen('widget');
    },
  ],
  [
    'write-failure',
    async (page, captureScreen) => {
      await openTab(page, 'Rifles');
      await pressControl(page, 'Set active: Elk', 'radio');
      await captureScreen('rifles');
      await expect(page.getByText('Could not save')).toBeHidden();
      await openRifleForm(page);
      await pressControl(page, 'Save rifle');
      await captureScreen('form');
    },
  ],
  [
    'database-unreadable',
    async (page, captureScreen) => {
      await captureScreen('screen');
      await pressControl(page, 'Start afresh');
      await captureScreen('confirm');
    },
  ],
  [
    'print-failure',
    async (page, captureScreen) => {
      await pressControl(page, 'Print');
      await pressControl(page, 'Print');
      await captureScreen('print');
    },
  ],
  [
    'render-failure',
    async (page, captureScreen) => {
      await openTab(page, 'Settings');
      await captureScreen('screen');
    },
  ],
];

for (const phone of PHONES) {
  const sizeName = `${phone.width}x${phone.height}`;
  for (const [index, [scenario, runFlow]] of FLOWS.entries()) {
    test(`captures flow ${index + 1} (${scenario}) at ${sizeName}`, async ({ page }) => {
      await emulatePhone(page, phone);
      await openApp(page, scenario);
      await runFlow(page, async (name) => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${sizeName}/${scenario}--${name}.png` });
      });
    });
  }
}
