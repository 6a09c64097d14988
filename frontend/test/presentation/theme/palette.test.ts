import { AVATAR_COLORS, DARK_PALETTE, LIGHT_PALETTE } from '@/presentation/theme/palette';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio of WCAG 2. */
function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_name, { colors, tones }) => {
  const textPairs = [
    ...['text', 'secondary', 'heading', 'link', 'danger'].flatMap((text) =>
      ['page', 'card', 'tint'].map((fill) => [text, fill]),
    ),
    ['onPrimary', 'primary'],
    ['onHeader', 'header'],
    ['onDanger', 'danger'],
    ['onViewer', 'viewer'],
  ];

  it.each(textPairs)('gives %s text on %s a contrast of 4.5', (text, fill) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.keys(tones))('gives %s text a contrast of 4.5 on each fill', (tone) => {
    const { text, fill } = tones[tone];
    const contrasts = [fill, colors.card, colors.page].map((color) => getContrast(text, color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    [colors.control, colors.card],
    [colors.onHeader, colors.headerHighlight],
    ...AVATAR_COLORS.map((fill) => [colors.onAvatar, fill]),
  ])('gives an icon in %s on %s a contrast of 3', (icon, fill) => {
    expect(getContrast(icon, fill)).toBeGreaterThanOrEqual(3);
  });
});
