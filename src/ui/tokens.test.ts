import { hex as computeContrast } from 'wcag-contrast';

import { colors } from './tokens';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textMuted', 'error'];
const PAIRS = [
  ...['background', 'surface', 'surfaceRaised'].flatMap((background) =>
    TEXT_COLORS.map((text) => [text, background]),
  ),
  ['textPrimary', 'surfaceSelected'],
  ['textSecondary', 'surfaceSelected'],
];

test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
  expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
});
