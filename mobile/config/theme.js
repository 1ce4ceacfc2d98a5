const sharedColors = {
  navy: '#0A2240',
  navyRaised: '#17395F',
  onNavy: '#FFFFFF',
  onNavyMuted: '#B9CCE0',
  accent: '#44DBE9',
  wave: '#0077B6',
  scrim: '#06142699',
  transparent: 'transparent',
};

const lightColors = {
  ...sharedColors,
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#EDF2F7',
  border: '#E2E8F0',
  borderStrong: '#8190A3',
  textPrimary: '#0F2238',
  textSecondary: '#4A5B70',
  textTertiary: '#5C6C80',
  primary: '#0077B6',
  onPrimary: '#FFFFFF',
  primaryText: '#00669E',
  primarySoft: '#E4F2FA',
  success: '#0F7446',
  successSoft: '#E2F5EB',
  warning: '#8A5200',
  warningSoft: '#FFF2D6',
  danger: '#BE2A2A',
  dangerSoft: '#FDEBEA',
  star: '#C97A00',
  online: '#14A05A',
};

const darkColors = {
  ...sharedColors,
  background: '#07131F',
  surface: '#0F2031',
  surfaceRaised: '#172C42',
  surfaceMuted: '#1B3148',
  border: '#243B53',
  borderStrong: '#6A829C',
  textPrimary: '#F1F6FB',
  textSecondary: '#B4C4D6',
  textTertiary: '#93A7BD',
  primary: '#5BBDF2',
  onPrimary: '#06192C',
  primaryText: '#7CCBF7',
  primarySoft: '#11364F',
  success: '#62D99E',
  successSoft: '#10382C',
  warning: '#F7C566',
  warningSoft: '#3B2F15',
  danger: '#FF9C94',
  dangerSoft: '#44212A',
  star: '#F7C566',
  online: '#3DD68C',
};

// Navy is dark in both schemes, so content on it has one palette.
const navyColors = {
  ...darkColors,
  surfaceMuted: sharedColors.navyRaised,
  border: '#FFFFFF29',
  textPrimary: sharedColors.onNavy,
  textSecondary: sharedColors.onNavyMuted,
  textTertiary: sharedColors.onNavyMuted,
  primary: sharedColors.accent,
  onPrimary: sharedColors.navy,
  primaryText: sharedColors.accent,
  primarySoft: sharedColors.navyRaised,
};

export const AVATAR_TINTS = [
  { background: '#D7ECF9', foreground: '#0A5583' },
  { background: '#D3F2EE', foreground: '#0B5F58' },
  { background: '#FCE8CC', foreground: '#7A4700' },
  { background: '#E6E2FA', foreground: '#4A3A9C' },
  { background: '#FBE0DE', foreground: '#962F2A' },
  { background: '#DFF0D5', foreground: '#33601B' },
];

/** Color token pairs for pills, notes and icon tiles. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  primary: { background: 'primarySoft', foreground: 'primaryText' },
  success: { background: 'successSoft', foreground: 'success' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  accent: { background: 'accent', foreground: 'navy' },
  navy: { background: 'navyFill', foreground: 'accent' },
  outline: { background: 'transparent', foreground: 'textPrimary' },
};

export const MAX_FONT_SCALE = 2;
// Headings grow less than body text, as they do in both systems’ own type scales.
export const MAX_HEADING_FONT_SCALES = { display: 1.4, titleLarge: 1.5, title: 1.6, headline: 1.9 };

const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  titleLarge: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};

const spacing = { gutter: 16, cardGap: 12, fieldGap: 16, labelGap: 6, touchTarget: 44, headerHeight: 56 };
const radii = { note: 8, tile: 10, card: 12, control: 12, bubble: 18, sheet: 24, round: 999 };
const shadows = {
  card: { boxShadow: '0 2px 10px rgba(10, 34, 64, 0.08)' },
  floating: { boxShadow: '0 6px 16px rgba(10, 34, 64, 0.25)' },
};

function createTheme(isDark, backdrop) {
  const schemeColors = isDark ? darkColors : lightColors;
  const isOnNavy = backdrop === 'navy';
  const colors = {
    ...(isOnNavy ? navyColors : schemeColors),
    // The dark `surfaceMuted` is too close to `surfaceRaised` to show on a sheet.
    ...(isDark && backdrop === 'surfaceRaised' && { surfaceMuted: darkColors.border }),
    backdrop: schemeColors[backdrop],
    navyFill: isDark || isOnNavy ? sharedColors.navyRaised : sharedColors.navy,
  };
  return { isDark, isOnNavy, backdrop, colors, fonts, typography, spacing, radii, shadows };
}

function createThemesByBackdrop(isDark) {
  const backdrops = ['background', 'surface', 'surfaceRaised', 'navy'];
  return Object.fromEntries(backdrops.map((backdrop) => [backdrop, createTheme(isDark, backdrop)]));
}

const lightThemes = createThemesByBackdrop(false);
const darkThemes = createThemesByBackdrop(true);

/**
 * Returns the theme for content drawn on `backdrop`. Equal arguments return the same object.
 *
 * @param {boolean} isDark
 * @param {'background'|'surface'|'surfaceRaised'|'navy'} [backdrop]
 * @returns {ReturnType<typeof createTheme>}
 */
export function getTheme(isDark, backdrop = 'background') {
  return (isDark ? darkThemes : lightThemes)[backdrop];
}
