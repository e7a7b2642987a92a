import type { Category } from '../domain/category';

export type Gradient = readonly [string, string];

interface CategoryColors {
  foreground: string;
  fill: string;
  border: string;
  mark: string;
  hero: Gradient;
  heroForeground: string;
  heroBorder?: string;
}

export interface Palette {
  page: string;
  card: string;
  hairline: string;
  tint: string;
  text: string;
  secondaryText: string;
  heading: string;
  link: string;
  error: string;
  controlBorder: string;
  selected: string;
  onSelected: string;
  action: Gradient;
  actionBorder: string;
  onAction: string;
  low: string;
  onLow: string;
  heroInset: string;
  scrim: string;
  shadow: string;
  categories: Record<Category, CategoryColors>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#F8F6F6',
  card: '#FFFFFF',
  hairline: '#F2D0D0',
  tint: '#FDF1F1',
  text: '#1F1717',
  secondaryText: '#554848',
  heading: '#451C1C',
  link: '#9E1219',
  error: '#8A2A00',
  controlBorder: '#A87F7F',
  selected: '#451C1C',
  onSelected: '#FFFFFF',
  action: ['#A8161D', '#7B0C12'],
  actionBorder: '#7B0C12',
  onAction: '#FFFFFF',
  low: '#1F1717',
  onLow: '#FFFFFF',
  heroInset: '#FFFFFF80',
  scrim: '#1F1717A6',
  shadow: '0 6px 16px #451C1C24',
  categories: {
    Normal: {
      foreground: '#14532D',
      fill: '#F0FDF4',
      border: '#2E9B57',
      mark: '#2E9B57',
      hero: ['#C9F2D5', '#8FDBA9'],
      heroForeground: '#0B2E18',
    },
    PreDiabetic: {
      foreground: '#713F12',
      fill: '#FFFBEB',
      border: '#B97709',
      mark: '#E8A317',
      hero: ['#FDDC6B', '#F5B42A'],
      heroForeground: '#3B2005',
    },
    Diabetic: {
      foreground: '#8B1118',
      fill: '#FDF1F1',
      border: '#C41E26',
      mark: '#C41E26',
      hero: ['#FFD6D1', '#F9A8A1'],
      heroForeground: '#45090C',
    },
  },
};

// Darkened amber is brown, so dark surfaces stay neutral and the text and border carry the colour.
const DARK_HERO: Gradient = ['#262528', '#1B1A1C'];

export const DARK_PALETTE: Palette = {
  page: '#161112',
  card: '#241C1D',
  hairline: '#4A3435',
  tint: '#332224',
  text: '#F7F0F0',
  secondaryText: '#D2C3C3',
  heading: '#FBE3E3',
  link: '#FFABAB',
  error: '#FFB893',
  controlBorder: '#9A7879',
  selected: '#FBE3E3',
  onSelected: '#2B1112',
  action: ['#AC171E', '#8A1016'],
  actionBorder: '#E5484D',
  onAction: '#FFFFFF',
  low: '#FFFFFF',
  onLow: '#161112',
  heroInset: '#00000040',
  scrim: '#000000BF',
  shadow: '0 6px 16px #00000066',
  categories: {
    Normal: {
      foreground: '#A9EDBF',
      fill: '#1B1A1C',
      border: '#45B872',
      mark: '#45B872',
      hero: DARK_HERO,
      heroForeground: '#A9EDBF',
      heroBorder: '#45B872',
    },
    PreDiabetic: {
      foreground: '#FDDC8B',
      fill: '#1B1A1C',
      border: '#E8A317',
      mark: '#F5B42A',
      hero: DARK_HERO,
      heroForeground: '#FFD75E',
      heroBorder: '#F5B42A',
    },
    Diabetic: {
      foreground: '#FFC2BE',
      fill: '#1B1A1C',
      border: '#F0656A',
      mark: '#E5484D',
      hero: DARK_HERO,
      heroForeground: '#FFB3AE',
      heroBorder: '#F0656A',
    },
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { tile: 14, control: 18, card: 22, hero: 28 } as const;
export const BORDER_WIDTH = 1.5;

export const MIN_TEXT_SIZE = 20;
export const MIN_VALUE_SIZE = 48;
export const MIN_TARGET_SIZE = 56;
export const SPACIOUS_TARGET_SIZE = 72;

export const FONT_FAMILY = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  body: { size: MIN_TEXT_SIZE, fontFamily: FONT_FAMILY.medium },
  label: { size: MIN_TEXT_SIZE, fontFamily: FONT_FAMILY.bold },
  heading: { size: 22, fontFamily: FONT_FAMILY.extraBold },
  action: { size: 26, fontFamily: FONT_FAMILY.bold },
  title: { size: 26, fontFamily: FONT_FAMILY.extraBold },
  key: { size: 32, fontFamily: FONT_FAMILY.bold },
  display: { size: 32, fontFamily: FONT_FAMILY.extraBold },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
