import type { TextStyle } from 'react-native';

import type { FontName } from './fonts';

/** Archivo has only Latin letters, so languages in other scripts use the platform's face. */
export type Face = 'archivo' | 'system';

export type TextVariant =
  'display' | 'title' | 'heading' | 'subtitle' | 'body' | 'label' | 'caption' | 'overline' | 'mono';

export type TypeScale = Record<TextVariant | 'boldLabel' | 'input' | 'secret', TextStyle>;

/** How far the system's text size enlarges the words in a top bar, to leave the page its room. */
export const BAR_GROWTH_LIMIT = 1.25;

type Weight = '500' | '600' | '700' | '800';

const ARCHIVO: Record<Weight, FontName> = {
  '500': 'Archivo_500Medium',
  '600': 'Archivo_600SemiBold',
  '700': 'Archivo_700Bold',
  '800': 'Archivo_800ExtraBold',
};

const MONO: FontName = 'IBMPlexMono_500Medium';

interface TypeOptions {
  face: Face;
  scale: number;
  isRtl: boolean;
}

export function createTypeScale({ face, scale, isRtl }: TypeOptions): TypeScale {
  const isLatin = face === 'archivo';
  const sized = (size: number, lineHeight: number): TextStyle => ({
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(lineHeight * scale),
  });
  // Each Archivo weight is a family of its own, which a fontWeight would embolden again.
  const weighted = (weight: Weight): TextStyle =>
    isLatin ? { fontFamily: ARCHIVO[weight] } : { fontWeight: weight };
  // Tracking pulls joined Arabic letters apart.
  const tracked = (letterSpacing: number): TextStyle => (isRtl ? {} : { letterSpacing });

  return {
    display: { ...sized(32, isRtl ? 46 : 38), ...weighted('800'), ...tracked(-0.6) },
    title: { ...sized(24, isRtl ? 36 : 30), ...weighted('800'), ...tracked(-0.4) },
    heading: { ...sized(19, isRtl ? 28 : 25), ...weighted('800'), ...tracked(-0.3) },
    subtitle: { ...sized(16, 22), ...weighted('700') },
    body: { ...sized(14, 21), ...weighted('500') },
    label: { ...sized(13, 18), ...weighted('600') },
    boldLabel: { ...sized(13, 18), ...weighted('700') },
    caption: { ...sized(12, 17), ...weighted('500') },
    // Only Latin is set in capitals: Greek ones must lose their accents, and textTransform keeps them.
    overline: isLatin
      ? { ...sized(11, 16), ...weighted('700'), ...tracked(0.6), textTransform: 'uppercase' }
      : { ...sized(15, 21), ...weighted('700') },
    // IBM Plex Mono has no Greek or Arabic either.
    mono: { ...sized(13, 19), ...(isLatin ? { fontFamily: MONO } : weighted('500')) },
    // A line height would push an iOS input's text off centre.
    input: { fontSize: Math.round(16 * scale), ...weighted('500') },
    secret: { fontSize: Math.round(16 * scale), fontFamily: MONO },
  };
}
