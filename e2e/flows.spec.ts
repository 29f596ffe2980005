import { expect, test } from '@playwright/test';

import {
  chooseBackupFile,
  downloadBackup,
  dragLine,
  emulatePhone,
  fillFields,
  findControl,
  findField,
  openApp,
  openTab,
  PHONES,
  pressControl,
  readCardRows,
} from './app';

const DP_PER_INCH = 160;

test('a fresh start reaches a card in five taps and a search, and keeps it after a reload', async ({
  page,
}) => {
  await openApp(page);
  await pressControl(page, 'Add a rifle');
  await pressControl(page, 'Choose a load');
  await findField(page, 'Search loads').click();
  await page.keyboard.type('30-06 core lokt 180');
  await pressControl(page, /Core-Lokt Pointed Soft Point/);
  await pressControl(page, 'Save rifle');
  const expectedRows = await readCardRows(page);
  expect(expectedRows[0]).toMatch(/^100 yards: path 0\.0 inches; dial 0 clicks/);

  await page.reload();

  await expect.poll(() => readCardRows(page)).toEqual(expectedRows);
});

test('dragging the ruler sets the sight height', async ({ page }) => {
  await openApp(page, 'uncalibrated');
  await openTab(page, 'Rifles');
  await pressControl(page, 'Edit Tikka');
  await pressControl(page, 'Measure');
  await pressControl(page, /^Save$/);

  await dragLine(page, 'Bolt centre', -0.25 * DP_PER_INCH);
  await pressControl(page, /^Use$/);

  await expect(findField(page, 'Sight height')).toHaveValue('1.50');
});

test('the ruler spans 3 in on the smallest screen', async ({ page }) => {
  await emulatePhone(page, PHONES[0]);
  await openApp(page, 'hunter');
  await openTab(page, 'Rifles');
  await pressControl(page, 'Edit Tikka');
  await pressControl(page, 'Measure');

  await dragLine(page, 'Scope centre', -170);
  await dragLine(page, 'Bolt centre', 170);

  await expect(page.getByLabel(/^Reading: 3\.\d\d in/)).toBeVisible();
});

test('a backup restored on an empty phone gives the same card', async ({ page }) => {
  await openApp(page, 'hunter');
  const expectedRows = await readCardRows(page);
  await openTab(page, 'Settings');
  await pressControl(page, 'Back up and restore');
  const backupText = await downloadBackup(page);

  await openApp(page);
  await expect(page.getByText('Add a rifle to build your card')).toBeVisible();
  await openTab(page, 'Settings');
  await pressControl(page, 'Back up and restore');
  await chooseBackupFile(page, backupText);
  await pressControl(page, /^Restore$/);
  await expect(page.getByText('Backup restored.')).toBeVisible();
  await pressControl(page, /^Back$/);
  await openTab(page, 'Card');

  await expect.poll(() => readCardRows(page)).toEqual(expectedRows);
});

test('a handload zeroed at home gives a card for a mountain with no signal', async ({
  page,
  context,
}) => {
  await openApp(page, 'empty');
  await context.setOffline(true);
  await pressControl(page, 'Add a rifle');
  await pressControl(page, 'Choose a load');
  await pressControl(page, 'Enter my own');
  await fillFields(page, {
    'Cartridge or name': '6.5 PRC',
    'Bullet weight': '147',
    BC: '.35',
    'Muzzle velocity': '2,900',
  });
  await pressControl(page, 'G7', 'radio');
  await pressControl(page, 'Save load');
  await fillFields(page, { 'Zero range': '300' });
  await pressControl(page, 'More');
  await fillFields(page, { Temperature: '75', Altitude: '600' });
  await pressControl(page, 'Save rifle');
  await pressControl(page, 'Standard atmosphere');
  await pressControl(page, 'Enter conditions myself');
  await fillFields(page, { Temperature: '25', Altitude: '9,000' });
  await pressControl(page, 'Save conditions');
  await openTab(page, 'Card');

  await expect(page.getByText('Manual: 9000 ft, 25 °F').first()).toBeVisible();
  await expect(findControl(page, '300 yards')).toHaveAccessibleName(/path 0\.\d inches high/);
});

test('typing in a number field replaces its value', async ({ page }) => {
  await openApp(page, 'hunter');
  await openTab(page, 'Rifles');
  await pressControl(page, 'Edit Tikka');

  await page.getByText('Zero range').click();
  await page.keyboard.type('250', { delay: 50 });

  await expect(findField(page, 'Zero range')).toHaveValue('250');
});

test('the first error scrolls into view on Save', async ({ page }) => {
  await emulatePhone(page, PHONES[0]);
  await openApp(page, 'hunter');
  await openTab(page, 'Rifles');
  await pressControl(page, 'Edit Tikka');
  await fillFields(page, { End: '1600', Name: 'Back at the top' });

  await pressControl(page, 'Save rifle');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the focused field stays visible when a keyboard shrinks the form', async ({ page }) => {
  await openApp(page, 'hunter');
  await openTab(page, 'Rifles');
  await pressControl(page, 'Edit Tikka');
  await findField(page, 'Click value').click();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(findField(page, 'Click value')).toBeInViewport({ ratio: 1 });
  await expect(findControl(page, 'Save rifle')).toBeInViewport({ ratio: 1 });
});
