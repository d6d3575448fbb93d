import type { Tier } from '../formulation/vocabulary';

export const LIGHT_COLORS = {
  background: '#F7F3EC',
  surface: '#FFFDF9',
  surfaceVariant: '#EFE9DF',
  border: '#E4DCCF',
  text: '#231D1A',
  textMuted: '#6B6158',
  primary: '#2B2127',
  onPrimary: '#FFFDF9',
  accent: '#8A3F68',
  tierTop: '#3F97A0',
  tierHeart: '#C56A8E',
  tierBase: '#5E4466',
  success: '#2F6B45',
  successSurface: '#E1EEE1',
  successFill: '#4F9468',
  warning: '#8A5700',
  warningSurface: '#FAEBCB',
  warningFill: '#DB9A2C',
  danger: '#AE2F26',
  dangerSurface: '#FAE3DF',
  familyCitrus: '#9A7400',
  familyFloral: '#B44D7B',
  familyWoody: '#7A5638',
  familyResin: '#B0621C',
  familyHerbal: '#4A7C46',
  familySpice: '#B5482F',
  familyAmber: '#6F5A9E',
  backdrop: 'rgba(22, 18, 20, 0.45)',
  selectedSurface: '#FFFDF9',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#161214',
  surface: '#211B1F',
  surfaceVariant: '#2E272C',
  border: '#372F34',
  text: '#F4EDE6',
  textMuted: '#ADA29F',
  primary: '#F1E6D8',
  onPrimary: '#231D1A',
  accent: '#E3A0C4',
  tierTop: '#74C7CE',
  tierHeart: '#E693B4',
  tierBase: '#9C80B8',
  success: '#8FD0A2',
  successSurface: '#20342A',
  successFill: '#8FD0A2',
  warning: '#EDBE68',
  warningSurface: '#3A2E17',
  warningFill: '#EDBE68',
  danger: '#F59B91',
  dangerSurface: '#42211F',
  familyCitrus: '#E3C25A',
  familyFloral: '#EA9CC0',
  familyWoody: '#CDA683',
  familyResin: '#EBA866',
  familyHerbal: '#98C992',
  familySpice: '#EE947D',
  familyAmber: '#B7A5E4',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  selectedSurface: '#4A4047',
};

export const TIER_COLOR_NAMES: Record<Tier, ColorName> = {
  Top: 'tierTop',
  Heart: 'tierHeart',
  Base: 'tierBase',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLOR_NAMES: Record<Tone, { text: ColorName; surface: ColorName }> = {
  neutral: { text: 'textMuted', surface: 'surfaceVariant' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
};
