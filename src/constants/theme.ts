import { Platform, type TextStyle } from 'react-native';

/** A semantic color. `Theme.colors` holds its foreground and `Theme.tints` its background. */
export type Tone = 'muted' | 'primary' | 'success' | 'danger' | 'warning';
export type ForegroundColor = Tone | 'text' | 'onAccent';
type BackgroundColor =
  | 'background'
  | 'surface'
  | 'selectedSurface'
  | 'border'
  | 'accent'
  | 'backdrop'
  | 'viewfinder';

export interface Theme {
  isDark: boolean;
  colors: Record<ForegroundColor | BackgroundColor, string>;
  tints: Record<Tone, string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    surface: '#F2F2F7',
    selectedSurface: '#FFFFFF',
    border: '#DCDCE2',
    accent: '#0A6CE8',
    backdrop: '#00000080',
    viewfinder: '#1C1C1E',
    text: '#0B0B0F',
    onAccent: '#FFFFFF',
    muted: '#63636B',
    primary: '#0062D6',
    success: '#17753A',
    danger: '#C4261D',
    warning: '#935500',
  },
  tints: {
    muted: '#E9E9EF',
    primary: '#E3EEFC',
    success: '#E1F4E7',
    danger: '#FCE8E6',
    warning: '#FFF1D9',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#000000',
    surface: '#1C1C1E',
    selectedSurface: '#3A3A3C',
    border: '#38383A',
    accent: '#0A6CE8',
    backdrop: '#000000A6',
    viewfinder: '#1C1C1E',
    text: '#FFFFFF',
    onAccent: '#FFFFFF',
    muted: '#A1A1AA',
    primary: '#5AA9FF',
    success: '#3DD868',
    danger: '#FF7A70',
    warning: '#FFB340',
  },
  tints: {
    muted: '#2C2C2E',
    primary: '#12294A',
    success: '#10301B',
    danger: '#3D1714',
    warning: '#38270B',
  },
};

/** For sheets and dialogs, whose edge would be invisible on the black background. */
export const ELEVATED_DARK_THEME: Theme = {
  ...DARK_THEME,
  colors: {
    ...DARK_THEME.colors,
    background: '#1C1C1E',
    surface: '#2C2C2E',
    border: '#444447',
  },
};

export const SPACING = {
  tiny: 4,
  small: 8,
  gap: 12,
  card: 16,
  screen: 20,
  section: 24,
} as const;

export const RADIUS = { button: 14, card: 16, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 54;
export const TAB_BAR_HEIGHT = 57;
export const MAX_FONT_SCALE = 2;
/** Limits line length on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 560;

const MONOSPACE_FONT = Platform.select({
  android: 'monospace',
  default: 'Menlo',
});

export const TYPOGRAPHY = {
  title: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  heading: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  headerAction: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  code: { fontSize: 14, lineHeight: 21, fontFamily: MONOSPACE_FONT },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
