import { darkPalette, lightPalette, toneColors, type ColorName } from './tokens';

// WCAG 2.2, definitions of "relative luminance" and "contrast ratio".
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_PAIRS: ColorPair[] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ...Object.values(toneColors).flatMap(({ foreground, container }): ColorPair[] => [
    [foreground, 'background'],
    [foreground, 'surface'],
    [foreground, container],
    ['text', container],
    ['textSecondary', container],
  ]),
];

describe.each([
  ['lightPalette', lightPalette],
  ['darkPalette', darkPalette],
])('%s', (_name, palette) => {
  it('has at least 4.5:1 contrast for every text pair', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        computeContrastRatio(palette[foreground], palette[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('has at least 3:1 contrast for input outlines', () => {
    expect(computeContrastRatio(palette.borderStrong, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
