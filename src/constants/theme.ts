import { type Colors, HUES, type PaletteName, PALETTES, type Tone, washOver } from './colors';
import { RADIUS, SPACE, TABLET } from './layout';
import { createTypeScale, type Face, type TypeScale } from './typography';

export interface Theme {
  colors: Colors;
  /** The opposite palette, for the snackbar. */
  inverse: Colors;
  /** The ground that goes behind text of each tone. */
  washes: Record<Tone, string>;
  hues: typeof HUES;
  space: typeof SPACE;
  radius: typeof RADIUS;
  type: TypeScale;
  /** Values for `boxShadow`. */
  shadows: { card: string; raised: string };
  isDark: boolean;
  isRtl: boolean;
  isTablet: boolean;
  isWide: boolean;
}

interface ThemeOptions extends Pick<Theme, 'isRtl' | 'isTablet' | 'isWide'> {
  palette: PaletteName;
  face: Face;
}

function scaleSteps<Steps extends Record<string, number>>(steps: Steps, scale: number): Steps {
  const scaled = Object.entries(steps).map(([name, size]) => [name, Math.round(size * scale)]);
  return Object.fromEntries(scaled);
}

export function createTheme({ palette, face, isRtl, isTablet, isWide }: ThemeOptions): Theme {
  const colors = PALETTES[palette];
  const isDark = palette !== 'light';
  const spaceScale = isTablet ? TABLET.spaceScale : 1;

  return {
    colors,
    inverse: isDark ? PALETTES.light : PALETTES.dark,
    washes: {
      accent: washOver(colors.accent, colors.surface),
      success: washOver(colors.success, colors.surface),
      warning: washOver(colors.warning, colors.surface),
      danger: washOver(colors.danger, colors.surface),
      muted: washOver(colors.muted, colors.surface),
    },
    hues: HUES,
    space: scaleSteps(SPACE, spaceScale),
    radius: scaleSteps(RADIUS, spaceScale),
    type: createTypeScale({ face, isRtl, scale: isTablet ? TABLET.typeScale : 1 }),
    shadows: isDark
      ? { card: '0 1px 2px rgba(0, 0, 0, 0.3)', raised: '0 8px 24px rgba(0, 0, 0, 0.5)' }
      : { card: '0 1px 2px rgba(15, 23, 42, 0.04)', raised: '0 8px 24px rgba(15, 23, 42, 0.16)' },
    isDark,
    isRtl,
    isTablet,
    isWide,
  };
}
