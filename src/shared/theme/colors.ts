export const lightColors = {
  background: '#F5F7F5',
  card: '#FFFFFF',
  text: '#1A1A1A',
  textSecondary: '#5F6661',
  border: '#E0E4E1',
  fieldBorder: '#C4CBC6',
  brand: '#3A944E',
  primary: '#2B7A3D',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F4EA',
  warning: '#9A5300',
  warningTint: '#FFF3E0',
  error: '#C62828',
  errorTint: '#FFEBEE',
  accent: '#6236C9',
  accentTint: '#EFE9FC',
  info: '#1565C0',
  infoTint: '#E5F0FC',
  neutral: '#52606B',
  neutralTint: '#ECEFF1',
  rating: '#F5A623',
  heroStart: '#2F8343',
  heroEnd: '#1E5C2D',
  onHero: '#FFFFFF',
}

export const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#121212',
  card: '#222523',
  text: '#FFFFFF',
  textSecondary: '#B0B5B1',
  border: '#343836',
  fieldBorder: '#4D534F',
  primary: '#7BCB8C',
  onPrimary: '#0C2412',
  primaryTint: '#1F3525',
  warning: '#FFB74D',
  warningTint: '#382A14',
  error: '#FF8A80',
  errorTint: '#3B1F1F',
  accent: '#BDA6F7',
  accentTint: '#2E2547',
  info: '#8FC1F7',
  infoTint: '#1A2C42',
  neutral: '#B8C3CB',
  neutralTint: '#2D3337',
}

export type ColorName = keyof typeof lightColors

/** A foreground color that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'warning' | 'error' | 'accent' | 'info' | 'neutral'
