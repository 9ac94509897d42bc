// Imports no React Native, so that the scene and the export document can load it in Node.

export const lightPalette = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEAE4',
  border: '#E4E2DB',
  /** Outline of inputs, with 3:1 contrast against `surface`. */
  borderStrong: '#858E97',
  scrim: '#0E151B7A',
  shadow: '#14202B24',

  text: '#14202B',
  textSecondary: '#5B6773',
  inverseSurface: '#14202B',
  onInverseSurface: '#EEF2F5',
  inversePrimary: '#4FD1C5',

  primary: '#0B6E75',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F0EF',
  error: '#B92F26',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  warning: '#9A5200',
  warningContainer: '#FDF0DC',
  tip: '#2A5FB8',
  tipContainer: '#E6EEFB',
  success: '#1B7442',
  successContainer: '#E2F3E8',

  gingiva: '#F4CFCB',
  palate: '#FBE8E4',
  acrylicBase: '#EBA8A8',
  enamel: '#FFFFFD',
  enamelEdge: '#EFE5D0',
  toothOutline: '#B9A98C',
  toothRoot: '#EEDAAB',
  bone: '#F5ECDC',
  missingToothOutline: '#A8625F',
  /** Marks on crowns, which are light in both themes. */
  chartMarker: '#0B8790',
  undercutZone: '#8F63E8',
  metalLight: '#B4C4D6',
  metalDark: '#7F96B1',
  metalOutline: '#34495F',
  rest: '#3F5872',
  wroughtWire: '#DDA42C',
  fulcrumLine: '#C2610A',
  undercutContainer: '#EFE8FC',
  onUndercutContainer: '#6236BD',
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Readonly<Record<ColorName, string>>;

export const darkPalette: Palette = {
  background: '#0E151B',
  surface: '#172028',
  surfaceMuted: '#222D37',
  border: '#27333E',
  borderStrong: '#667685',
  scrim: '#000000A3',
  shadow: '#00000070',

  text: '#EEF2F5',
  textSecondary: '#9AA8B5',
  inverseSurface: '#EEF2F5',
  onInverseSurface: '#14202B',
  inversePrimary: '#0B6E75',

  primary: '#4FD1C5',
  onPrimary: '#06262A',
  primaryContainer: '#14353A',
  error: '#FF7B70',
  onError: '#2E0906',
  errorContainer: '#3A2022',
  warning: '#FFB454',
  warningContainer: '#382B18',
  tip: '#8DB4F7',
  tipContainer: '#1B2C47',
  success: '#6FD79A',
  successContainer: '#163324',

  gingiva: '#6B4348',
  palate: '#3A2B31',
  acrylicBase: '#A56268',
  enamel: '#F6F1E6',
  enamelEdge: '#D6C9AF',
  toothOutline: '#8F8064',
  toothRoot: '#CDBB92',
  bone: '#3B3833',
  missingToothOutline: '#D6A3A3',
  chartMarker: '#14A89C',
  undercutZone: '#9A72F2',
  metalLight: '#B9CADD',
  metalDark: '#8299B4',
  metalOutline: '#16222F',
  rest: '#3F5872',
  wroughtWire: '#F0C95C',
  fulcrumLine: '#FFB454',
  undercutContainer: '#2B2447',
  onUndercutContainer: '#C7B2FF',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 12, button: 16, card: 20, sheet: 28, pill: 999 } as const;

/** Android selects a custom font's weight by family name and ignores `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.15,
  },
  callout: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  calloutStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;

export const toneColors = {
  neutral: { foreground: 'textSecondary', container: 'surfaceMuted' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  tip: { foreground: 'tip', container: 'tipContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  undercut: { foreground: 'onUndercutContainer', container: 'undercutContainer' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof toneColors;

export const iconSizes = { small: 16, medium: 20, large: 24, extraLarge: 36 } as const;

export const MIN_TOUCH_TARGET_POINTS = 44;
export const MAX_CONTENT_WIDTH_POINTS = 640;

/** Headers, tab bars and toolbars do not scroll, so larger text would displace the content. */
export const MAX_FIXED_BAR_FONT_SCALE = 1.4;

/** The longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
