import { darkTheme, gradients, lightTheme, onGradient } from './colors';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function findLowContrastPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds
    .flatMap(foreground => backgrounds.map(other => [foreground, other]))
    .filter(pair => {
      const luminances = pair.map(color => getLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST;
    });
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  it('gives text 4.5:1 contrast on every surface', () => {
    const texts = [colors.text, colors.secondaryText];
    const surfaces = [colors.background, colors.card, colors.fill];

    expect(findLowContrastPairs(texts, surfaces)).toEqual([]);
  });

  it('gives destructive buttons 4.5:1 contrast', () => {
    expect([
      ...findLowContrastPairs([colors.onDangerFill], [colors.dangerFill]),
      ...findLowContrastPairs([tones.danger.foreground], [colors.fill]),
    ]).toEqual([]);
  });

  it.each(Object.entries(tones))(
    'gives the %s tone 4.5:1 contrast wherever it is used',
    (_tone, { foreground, background }) => {
      const { card, onPrimary } = colors;
      const counterparts = [background, colors.background, card, onPrimary];

      expect(findLowContrastPairs([foreground], counterparts)).toEqual([]);
    }
  );
});

it('gives text 4.5:1 contrast on every gradient', () => {
  const stops = Object.values(gradients).flat();

  expect(findLowContrastPairs([onGradient.text], stops)).toEqual([]);
});
