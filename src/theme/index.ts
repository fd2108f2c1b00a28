import { map } from './map';

const colors = {
  primary: '#075E9B',
  primaryTint: '#E3F1FC',
  primaryTintLine: '#CBE3F7',
  primaryLine: '#9CCDF2',
  text: '#17202A',
  textSecondary: '#55606E',
  placeholder: '#6A7482',
  onPrimary: '#FFFFFF',
  onPrimaryFaint: 'rgba(255,255,255,0.18)',
  danger: '#B3261E',
  hairline: '#E1E6EC',
  fieldLine: '#CBD3DD',
  controlLine: '#7B8797',
  surface: '#FFFFFF',
  frost: 'rgba(255,255,255,0.72)',
  page: '#F4F6F8',
  pageFoot: '#EAF3EA',
  pulse: 'rgba(7,94,155,0.08)',
  skeleton: '#DDE3EA',
  scrim: 'rgba(23,32,42,0.45)',
} as const;

const fonts = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
} as const;

const radius = {
  sm: 10,
  field: 14,
  button: 16,
  card: 20,
  dock: 26,
  round: 999,
} as const;

const shadows = {
  card: '0px 1px 2px rgba(16,24,40,0.05), 0px 6px 18px rgba(16,24,40,0.06)',
  chosen: '0px 1px 3px rgba(16,24,40,0.14), 0px 3px 8px rgba(16,24,40,0.06)',
  raised: '0px 8px 20px rgba(7,94,155,0.24)',
  floating: '0px 2px 6px rgba(16,24,40,0.1), 0px 12px 32px rgba(16,24,40,0.2)',
  dock: '0px -1px 3px rgba(16,24,40,0.05), 0px -8px 24px rgba(16,24,40,0.09)',
} as const;

export const theme = {
  colors,
  map,
  /** Text and its fill, for pills, notices and icon tiles. */
  tones: {
    primary: { text: colors.primary, fill: colors.primaryTint },
    good: { text: '#136B37', fill: '#DDF6E5' },
    waiting: { text: '#8A4B06', fill: '#FDF0CE' },
    failed: { text: colors.danger, fill: '#FDECEA' },
    neutral: { text: '#475467', fill: '#E9EDF2' },
  },
  gradients: {
    hero: ['#1488D0', colors.primary, '#053F6B'],
    page: ['#DFE9F3', colors.page, colors.pageFoot],
    pageGlow: '#D3E2F4',
  },
  type: {
    brand: { fontFamily: fonts.black, fontSize: 36, lineHeight: 44 },
    display: { fontFamily: fonts.black, fontSize: 26, lineHeight: 32 },
    title: { fontFamily: fonts.black, fontSize: 20, lineHeight: 25 },
    heading: { fontFamily: fonts.black, fontSize: 17, lineHeight: 22 },
    action: { fontFamily: fonts.black, fontSize: 15, lineHeight: 20 },
    strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
    value: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
    detail: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
    note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
    badge: { fontFamily: fonts.black, fontSize: 12, lineHeight: 16 },
    label: {
      fontFamily: fonts.black,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.4,
      textTransform: 'uppercase',
    },
  },
  /** How far text grows with the system's size. Headers, tabs and pills have less room. */
  maxTextScale: { content: 2, chrome: 1.3 },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  size: { target: 48, mainTarget: 56, column: 640, tablet: 768 },
  radius,
  shadows,
  frosted: {
    backgroundColor: colors.frost,
    borderWidth: 1,
    borderColor: colors.surface,
    boxShadow: shadows.card,
  },
  // No line height: iOS misplaces the text of a one-line field that has one.
  fieldBox: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 16,
  },
  layout: {
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center' },
    center: { alignItems: 'center', justifyContent: 'center' },
    cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    centeredText: { textAlign: 'center' },
  },
} as const;

export type Tone = keyof typeof theme.tones;
