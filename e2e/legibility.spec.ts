import { expect, test } from '@playwright/test';

import {
  emulatePhone,
  findCardRows,
  findControl,
  openApp,
  PHONES,
  pressControl,
  turnCardPage,
} from './app';

const MIN_FIGURE_SIZE_PX = 22;

/** Runs in the page. Lists each number in `containers` that is too small, cut off, or touches another. */
function listFigureFaults(containers, minSizePx) {
  const FIGURE_TEXT = /^[+−]?\d[\d.]*–?$/;

  function getTextBox(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } = range.getBoundingClientRect();
    // The digits occupy the middle of the line box.
    const { top, height } = element.getBoundingClientRect();
    return { left, right, top: top + 0.2 * height, bottom: top + 0.85 * height };
  }

  function isClipped(element, box) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflow === 'visible') continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      if (box.left < left || box.right > right || box.top < top || box.bottom > bottom) return true;
    }
    return false;
  }

  const figures = containers
    .flatMap((container) => [...container.querySelectorAll('div')])
    .filter((element) => element.childElementCount === 0 && FIGURE_TEXT.test(element.textContent))
    .map((element) => ({ element, box: getTextBox(element) }));
  if (figures.length === 0) return ['no figure was found'];

  return figures.flatMap(({ element, box }) => {
    const sizePx = parseFloat(getComputedStyle(element).fontSize);
    const isWrapped = element.offsetHeight > 1.5 * sizePx;
    const isTouching = figures.some(
      (other) =>
        other.box.left > box.left &&
        other.box.left < box.right + 4 &&
        Math.abs(other.box.top - box.top) < 8 &&
        !element.textContent.endsWith('–'),
    );
    const faults = {
      small: sizePx < minSizePx,
      clipped: isClipped(element, box),
      wrapped: isWrapped,
      touching: isTouching,
    };
    return Object.keys(faults)
      .filter((fault) => faults[fault])
      .map((fault) => `${element.textContent} is ${fault}`);
  });
}

for (const scenario of [
  'hunter',
  'long-range',
  'metric',
  'holdover',
  'turret',
  'rimfire',
  'out-of-reach',
]) {
  for (const phone of PHONES) {
    test(`every figure of the ${scenario} card is large and whole at ${phone.width}×${phone.height}`, async ({
      page,
    }) => {
      await emulatePhone(page, phone);
      await openApp(page, scenario);
      const containers = findCardRows(page).or(
        findControl(page, /^(Point-blank range|No point-blank range)/),
      );

      do {
        await expect
          .poll(() => containers.evaluateAll(listFigureFaults, MIN_FIGURE_SIZE_PX))
          .toEqual([]);
      } while (await turnCardPage(page));
    });
  }
}

for (const [fault, style] of [
  ['small', 'font-size: 21px'],
  ['clipped', 'max-width: 20px'],
]) {
  test(`the check reports a ${fault} figure`, async ({ page }) => {
    await openApp(page, 'hunter');
    await page
      .getByText('2555')
      .evaluate((element, cssText) => (element.style.cssText += cssText), style);
    expect(await findCardRows(page).evaluateAll(listFigureFaults, MIN_FIGURE_SIZE_PX)).toContain(
      `2555 is ${fault}`,
    );
  });
}

test('the whole keypad is on the smallest screen', async ({ page }) => {
  await emulatePhone(page, PHONES[0]);
  await openApp(page, 'hunter');
  await pressControl(page, 'Shot');
  await expect(findControl(page, 'Delete last digit')).toBeInViewport({ ratio: 1 });
});
