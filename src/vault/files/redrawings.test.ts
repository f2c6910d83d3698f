import { blurredThumbnail, framedPhoto, keptPhoto, outlineOf } from './redrawings';
import { sizeAfter } from '../../../test/phone/pictures';

const size = (width, height) => ({ width, height });
const resultOf = ({ stepsFor }, upright) => stepsFor(upright).reduce(sizeAfter, upright);
const UPRIGHT_PHONE = size(390, 844);

describe('a photo from the library', () => {
  it.each([
    [size(4032, 3024), size(2400, 1800)],
    [size(3024, 4032), size(1800, 2400)],
    [size(20_000, 2), size(2400, 1)],
  ])('is scaled from %j to %j', (upright, kept) => {
    expect(resultOf(keptPhoto('image/heic'), upright)).toEqual(kept);
  });

  it('is never scaled up', () => {
    expect(keptPhoto('image/jpeg').stepsFor(size(800, 600))).toEqual([]);
  });

  it('shrinks by half at most in each step', () => {
    const steps = keptPhoto('image/jpeg').stepsFor(size(12_000, 9000));
    expect(steps.map(({ resize }) => resize.width)).toEqual([9600, 4800, 2400]);
  });

  it.each([
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('goes from %s to %s', (sourceType, type) => {
    expect(keptPhoto(sourceType).type).toBe(type);
  });
});

describe('a photo from the camera', () => {
  it('is kept whole for a page', () => {
    const kept = resultOf(framedPhoto('page', UPRIGHT_PHONE), size(3024, 4032));
    expect(kept).toEqual(size(1800, 2400));
  });

  it('is cut to the middle for a card', () => {
    const [{ crop }] = framedPhoto('card', UPRIGHT_PHONE).stepsFor(size(3000, 4000));
    expect(crop).toEqual({ originX: 0, originY: 875, width: 3000, height: 2250 });
  });

  it("keeps more than the card's outline", () => {
    const [{ crop }] = framedPhoto('card', UPRIGHT_PHONE).stepsFor(size(3000, 4000));
    expect(crop.height).toBeGreaterThan(outlineOf('card', size(3000, 4000)).height);
  });

  it('keeps the same part when the phone took it a quarter turn round', () => {
    const [{ crop }] = framedPhoto('card', UPRIGHT_PHONE).stepsFor(size(4000, 3000));
    expect(crop).toEqual({ originX: 875, originY: 0, width: 2250, height: 3000 });
  });
});

it('takes a thumbnail down to 16 pixels on its way', () => {
  const steps = blurredThumbnail('image/jpeg').stepsFor(size(2400, 1800));
  expect(steps).toContainEqual({ resize: size(16, 12) });
});
