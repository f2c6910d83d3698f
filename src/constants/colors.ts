export type PaletteName = 'light' | 'dark' | 'black';

/** The colours that carry a meaning. Each reads as text on any ground, and on its own wash. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

const LIGHT = {
  page: '#F3F5F8',
  /** Sheets, dialogs and inputs. */
  surface: '#FFFFFF',
  card: '#FFFFFF',
  quiet: '#E9EDF2',
  divider: '#DCE3EC',
  hairline: '#E9EEF4',
  inputBorder: '#7A8799',
  text: '#0B1220',
  secondary: '#334155',
  muted: '#566579',
  /** Blue as a fill. Blue as text is `accent`. */
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  accent: '#1D4ED8',
  success: '#047857',
  warning: '#A14E06',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  scrim: '#00000080',
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  page: '#0B0F14',
  surface: '#141A22',
  card: '#1B222C',
  quiet: '#1B222C',
  divider: '#29323D',
  hairline: '#202832',
  inputBorder: '#66758A',
  text: '#F1F5F9',
  secondary: '#C3CCD8',
  muted: '#8A97A8',
  primary: '#3B66E0',
  onPrimary: '#FFFFFF',
  accent: '#7C9BF5',
  success: '#34D399',
  warning: '#F0A93F',
  danger: '#F16065',
  onDanger: '#0B0F14',
  scrim: '#00000080',
};

const BLACK: Colors = {
  ...DARK,
  page: '#000000',
  surface: '#0D0D0D',
  card: '#161616',
  quiet: '#161616',
  divider: '#222222',
  hairline: '#1A1A1A',
};

export const PALETTES: Record<PaletteName, Colors> = { light: LIGHT, dark: DARK, black: BLACK };

/** For icons and borders. They are too faint for small text. */
export const HUES = {
  blue: '#2E6FEA',
  red: '#E0455B',
  green: '#16A374',
  amber: '#D97706',
  violet: '#7C5CE0',
  slate: '#64748B',
  teal: '#0E96A8',
  pink: '#D6479B',
};

export type Hue = keyof typeof HUES;

/** Each hue as the fill of a card's face, deep enough for small white text in every theme. */
export const CARD_FACES: Record<Hue, string> = {
  blue: '#1E48B8',
  red: '#B4233A',
  green: '#0B7250',
  amber: '#B45309',
  violet: '#5B3CC0',
  slate: '#475569',
  teal: '#0B7285',
  pink: '#B02A7B',
};

export const ON_CARD_FACE = '#FFFFFF';

const WASH_STRENGTH = 0.12;

function channel(hex: string, index: number): number {
  return parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);
}

function toHex(byte: number): string {
  return Math.round(byte).toString(16).padStart(2, '0');
}

/** A see-through tint of a colour, to go behind an icon. */
export function wash(color: string): string {
  return color + toHex(255 * WASH_STRENGTH);
}

/** The same tint made opaque, so that text keeps its contrast wherever the wash is placed. */
export function washOver(color: string, ground: string): string {
  const mixed = [0, 1, 2].map(
    (index) => channel(color, index) * WASH_STRENGTH + channel(ground, index) * (1 - WASH_STRENGTH),
  );
  return `#${mixed.map(toHex).join('')}`;
}
