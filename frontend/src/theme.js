export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  inset: '#F1F3F5',
  rule: '#E5E7EB',
  fieldBorder: '#6B7280',
  primary: '#0A0A0A',
  onPrimary: '#FFFFFF',
  secondary: '#4B5563',
  muted: '#6B7280',
  accent: '#0033A0',
  water: '#DBEAFE',
  scrim: 'rgba(10, 10, 10, 0.5)',
};

export const tones = {
  success: { color: '#047857', background: '#ECFDF5', icon: 'checkmark-circle' },
  warning: { color: '#B45309', background: '#FFFBEB', icon: 'warning' },
  error: { color: '#B91C1C', background: '#FEF2F2', icon: 'alert-circle' },
  info: { color: '#1D4ED8', background: '#EFF6FF', icon: 'information-circle' },
  neutral: { color: colors.secondary, background: colors.inset, icon: 'information-circle' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 4, control: 8, card: 12 };

export const TOUCH_SIZE = 48;

export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  semiBold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
};

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.secondary },
  captionBold: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
  figureSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
  figure: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  figureBold: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 20 },
  figureLarge: { fontFamily: fonts.monoBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  figureDisplay: { fontFamily: fonts.monoBold, fontSize: 32, lineHeight: 40, letterSpacing: -1 },
};

const contentColumn = { alignSelf: 'center', width: '100%', maxWidth: 760 };

/** Styles that many components share. */
export const commonStyles = {
  contentColumn,
  scrollContent: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.md },
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  bordered: {
    backgroundColor: colors.card,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  centredText: { textAlign: 'center' },
};
