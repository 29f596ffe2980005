import { hex as computeContrast } from 'wcag-contrast';

import { colors } from './tokens';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textMuted', 'error'];
const PAIRS = [
  ...['background', 'surface', 'surfaceRaised'].flatMap((ground) =>
    TEXT_COLORS.map((text) => [text, ground]),
  ),
  ['textPrimary', 'surfaceSelected'],
  ['textSecondary', 'surfaceSelected'],
];

test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (text, ground) => {
  expect(computeContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
});
