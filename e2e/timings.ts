import { test } from '@playwright/test';

import {
  chooseBackupFile,
  downloadBackup,
  fillFields,
  findCardRows,
  findControl,
  findField,
  openApp,
  openTab,
  pressControl,
} from './app';

/** Brings a desktop core closer to a mid-range phone's. */
const CPU_SLOWDOWN = 4;
const REPEAT_COUNT = 5;
const SETTLE_MS = 500;

/** Runs in the page. Records the time of each input, and of the frame after each change of the DOM. */
function installRecorder() {
  window.timing = { inputMs: 0, paintMs: 0 };
  for (const type of ['pointerup', 'keydown']) {
    addEventListener(
      type,
      (event) => (window.timing = { inputMs: event.timeStamp, paintMs: 0 }),
      true,
    );
  }
  new MutationObserver(() =>
    requestAnimationFrame(() => (window.timing.paintMs = performance.now())),
  ).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}

/** From the input to the last frame that changes content. */
async function measureInput(page, action) {
  await page.waitForTimeout(SETTLE_MS);
  await action();
  await page.waitForTimeout(SETTLE_MS);
  return page.evaluate(() => window.timing.paintMs - window.timing.inputMs);
}

async function reportMedian(label, measureDuration) {
  const durationsMs = [];
  for (let index = 0; index < REPEAT_COUNT; index++) durationsMs.push(await measureDuration(index));
  const medianMs = durationsMs.sort((first, second) => first - second)[REPEAT_COUNT >> 1];
  console.log(`  ${label.padEnd(24)}${medianMs.toFixed(0).padStart(6)} ms`);
}

for (const [scenario, rifleNames] of [
  ['hunter', ['Elk rifle', 'Tikka T3x']],
  ['full', ['Rifle 1', 'Rifle 0']],
]) {
  test(`times each interaction in the ${scenario} scenario`, async ({ page }) => {
    await page.addInitScript(installRecorder);
    await (
      await page.context().newCDPSession(page)
    ).send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
    await page.setViewportSize({ width: 360, height: 640 });
    const measureTap = async (name, role) => {
      const box = await findControl(page, name, role).boundingBox();
      return measureInput(page, () =>
        page.mouse.click(box.x + box.width / 2, box.y + box.height / 2),
      );
    };
    const measureOpening = (name) => async () => {
      const durationMs = await measureTap(name);
      await pressControl(page, /^Back$/);
      return durationMs;
    };

    console.log(`Scenario ${scenario}, CPU slowed ${CPU_SLOWDOWN} times`);
    await reportMedian('Launch to first card', async () => {
      await openApp(page, scenario);
      await findCardRows(page).first().waitFor();
      return page.evaluate(() => window.timing.paintMs);
    });
    await reportMedian('Page the card', (index) => measureTap(index % 2 ? 'Nearer' : 'Farther'));
    await reportMedian('Switch rifle', async (index) => {
      await pressControl(page, /Switch rifle$/);
      await page.waitForTimeout(SETTLE_MS);
      return measureTap(new RegExp(`^${rifleNames[index % 2]},`), 'radio');
    });
    await reportMedian('Open point-blank range', measureOpening('Point-blank range'));
    await reportMedian('Open Shot', measureOpening('Shot'));
    await pressControl(page, 'Shot');
    await reportMedian('Shot key', (index) => measureTap(new RegExp(`^${(index % 3) + 1}$`)));
    await pressControl(page, /^Back$/);

    await openTab(page, 'Rifles');
    const editName = new RegExp(`^Edit ${rifleNames[1]}\\.`);
    await reportMedian('Open the rifle form', measureOpening(editName));
    await reportMedian('Save a rifle', async (index) => {
      await pressControl(page, editName);
      await fillFields(page, { 'Zero range': String(150 + index) });
      return measureTap('Save rifle');
    });
    await pressControl(page, editName);
    await reportMedian('Open the load picker', measureOpening(/^(Hornady|Handload).* gr/));
    await pressControl(page, /^(Hornady|Handload).* gr/);
    await findField(page, 'Search loads').click();
    await reportMedian('Search keystroke', (index) =>
      measureInput(page, () => page.keyboard.press('308ho'[index])),
    );

    await openApp(page, scenario);
    await openTab(page, 'Settings');
    await pressControl(page, 'Back up and restore');
    const backupText = await downloadBackup(page);
    await reportMedian('Restore', async () => {
      await openApp(page, 'empty');
      await openTab(page, 'Settings');
      await pressControl(page, 'Back up and restore');
      await chooseBackupFile(page, backupText);
      await page.waitForTimeout(SETTLE_MS);
      return measureTap(/^Restore$/);
    });
  });
}
