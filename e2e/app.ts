import { expect } from '@playwright/test';

export async function openApp(page, scenario) {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** Presses the visible control whose accessible name starts with `name`. */
export async function pressControl(page, name, role = 'button') {
  await findControl(page, name, role).click();
}

export function findControl(page, name, role = 'button') {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) : name;
  return page.getByRole(role, { name: pattern }).filter({ visible: true }).last();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export function findField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await findField(page, label).fill(text);
}

export async function typeOnKeypad(page, digits) {
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
}

export function findCardRows(page) {
  return page.getByRole('button', { name: /^\d+ (yards|metres):/ });
}

export async function readCardRows(page) {
  await expect(findCardRows(page).first()).toBeVisible();
  return findCardRows(page).evaluateAll((rows) => rows.map((row) => row.ariaLabel));
}

/** Turns to the next page of the card, and returns whether there was one. */
export async function turnCardPage(page) {
  const button = findControl(page, 'Farther');
  const hasNextPage = (await button.isVisible()) && (await button.isEnabled());
  if (hasNextPage) await button.click();
  return hasNextPage;
}

export async function dragLine(page, name, distancePx) {
  const box = await page.getByRole('slider', { name }).boundingBox();
  const [x, y] = [box.x + box.width - box.height / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + distancePx, { steps: 8 });
  await page.mouse.up();
}

export async function chooseBackupFile(page, text) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Restore from a file');
  await (
    await pendingChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

export async function downloadBackup(page) {
  const pendingDownload = page.waitForEvent('download');
  await pressControl(page, 'Save a backup');
  const chunks = await (await (await pendingDownload).createReadStream()).toArray();
  return Buffer.concat(chunks).toString();
}

/** The screens that the layout must hold on, with typical system insets. */
export const PHONES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

export async function emulatePhone(page, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
