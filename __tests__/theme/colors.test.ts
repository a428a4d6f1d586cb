import { describe, expect, it } from 'vitest';
import { COLORS } from '@/theme/colors';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLORS))('the %s theme', (_themeName, colors) => {
  it.each([
    ['wordsOfJesus', 7, ['page', 'surface']],
    ['text', 7, ['page', 'surface', 'commentaryCard', 'line']],
    ['muted', 4.5, ['page', 'surface', 'commentaryCard']],
    ['accent', 4.5, ['page', 'surface', 'onAccent']],
    ['commentaryLabel', 4.5, ['commentaryCard', 'surface']],
    ['flame', 3, ['surface']],
    ['fieldLine', 3, ['page', 'surface']],
  ])('gives %s a contrast of at least %d', (foreground, minRatio, backgrounds) => {
    for (const background of backgrounds) {
      const luminances = [foreground, background].map(
        (name) => computeLuminance(colors[name]) + 0.05
      );
      expect(Math.max(...luminances) / Math.min(...luminances), background).toBeGreaterThanOrEqual(
        minRatio
      );
    }
  });
});
