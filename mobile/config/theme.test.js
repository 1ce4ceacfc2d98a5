import { getTheme, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'textTertiary', 'primaryText'];
const COLOR_PAIRS = [
  ...['backdrop', 'surfaceMuted', 'primarySoft'].flatMap((background) =>
    TEXT_TOKENS.map((foreground) => ({ background, foreground })),
  ),
  ...Object.values(TONES).filter(({ background }) => background !== 'transparent'),
  { background: 'primary', foreground: 'onPrimary' },
];

// The relative luminance and contrast ratio of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  it.each(['background', 'surface', 'surfaceRaised', 'navy'])('keeps text contrast on %s', (backdrop) => {
    const { colors } = getTheme(scheme === 'dark', backdrop);

    const failingPairs = COLOR_PAIRS.filter(
      ({ background, foreground }) => getContrast(colors[background], colors[foreground]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });
});
