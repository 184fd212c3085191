export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const
export type Spacing = keyof typeof spacing

export const radius = { badge: 6, control: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const

export const sizes = {
  touchTarget: 44,
  button: 48,
  field: 56,
  floatingButton: 56,
  readableWidth: 680,
  tabletBreakpoint: 768,
  minimumTabletHeight: 480,
  minimumRotatableWidth: 600,
} as const

export const fonts = { regular: 'Roboto-Regular', medium: 'Roboto-Medium', bold: 'Roboto-Bold' } as const

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const
export type TextVariant = keyof typeof typography

/** Pass these through `style`: styled-components compiles `box-shadow` to iOS-only properties. */
export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' },
} as const
