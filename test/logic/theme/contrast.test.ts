import { describe, expect, test } from 'vitest';
import { themeColors, type ColorName } from '@/lib/theme/colors';

type ColorPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(
    ['text', 'textSecondary', 'accentText', 'secondaryAccent', 'warning', 'danger'],
    ['background', 'surface', 'surfaceRaised', 'accentSoft', 'secondarySoft', 'warningSoft', 'dangerSoft'],
  ),
  ['onAccent', 'accent'],
];

const CONTROL_PAIRS: ColorPair[] = [
  ...combineColors(['outline'], ['background', 'surface', 'surfaceRaised']),
  ['switchThumb', 'outline'],
];

/** Relative luminance of a #RRGGBB color, as WCAG 2.2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio gives 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(themeColors))('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONTROL_PAIRS)('%s on %s has a contrast of at least 3', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
