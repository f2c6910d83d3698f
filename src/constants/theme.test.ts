import { CARD_FACES, HUES, ON_CARD_FACE, washOver } from './colors';
import { createTheme } from './theme';

const PHONE = { palette: 'light', face: 'archivo', isRtl: false, isTablet: false, isWide: false };
const GROUNDS = ['page', 'surface', 'card', 'quiet'];
const TONES = ['accent', 'success', 'warning', 'danger', 'muted'];
const AA_TEXT = 4.5;
const AA_CONTROL = 3;

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

it('measures black on white as 21 to 1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each(Object.keys(HUES))('keeps small text readable on a %s card', (hue) => {
  expect(contrast(ON_CARD_FACE, CARD_FACES[hue])).toBeGreaterThanOrEqual(AA_TEXT);
});

describe.each(['light', 'dark', 'black'])('the %s theme', (palette) => {
  const { colors, washes } = createTheme({ ...PHONE, palette });
  const tooFaintOn = (ground, inks) =>
    inks.filter((ink) => contrast(colors[ink], ground) < AA_TEXT);

  it.each(GROUNDS)('keeps every text colour readable on %s', (ground) => {
    expect(tooFaintOn(colors[ground], ['text', 'secondary', ...TONES])).toEqual([]);
  });

  it.each(TONES)('keeps text, links and its own tone readable on the %s wash', (tone) => {
    expect(tooFaintOn(washes[tone], ['text', 'secondary', 'muted', 'accent', tone])).toEqual([]);
  });

  it("keeps the text of a document's face readable", () => {
    expect(tooFaintOn(washOver(HUES.green, colors.page), ['text', 'secondary'])).toEqual([]);
  });

  it('keeps the labels of filled buttons readable', () => {
    expect(tooFaintOn(colors.primary, ['onPrimary'])).toEqual([]);
    expect(tooFaintOn(colors.danger, ['onDanger'])).toEqual([]);
    expect(tooFaintOn(colors.divider, ['text'])).toEqual([]);
  });

  it.each(GROUNDS)('keeps the border of an input visible on %s', (ground) => {
    expect(contrast(colors.inputBorder, colors[ground])).toBeGreaterThanOrEqual(AA_CONTROL);
  });
});

it('scales space, corners and type up on a tablet', () => {
  const { space, radius, type } = createTheme({ ...PHONE, isTablet: true });

  expect([space.lg, radius.card, type.body.fontSize]).toEqual([20, 20, 16]);
});

it('tracks no text in a right-to-left layout', () => {
  const { type } = createTheme({ ...PHONE, isRtl: true });

  expect(Object.values(type).filter((style) => style.letterSpacing)).toEqual([]);
});
