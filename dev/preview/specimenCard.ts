import { paintCanvas } from './pictures';
import type { Size } from '../../src/services/pictures';
import { outlineOf } from '../../src/vault/files/redrawings';

type Context = CanvasRenderingContext2D;

/** In tenths of a millimetre. */
const CARD = { width: 856, height: 540 };

/** A made-up identity card on a table, just inside the camera's frame. */
export function drawSpecimenCard(photo: Size, side: 'front' | 'back'): HTMLCanvasElement {
  const scale = (0.95 * outlineOf('card', photo).width) / CARD.width;
  return paintCanvas(photo, (context) => {
    box(context, '#7A5C43', [0, 0, photo.width, photo.height]);
    context.translate(photo.width / 2, photo.height / 2);
    context.rotate(-0.015);
    context.scale(scale, scale);
    context.translate(-CARD.width / 2, -CARD.height / 2);
    box(context, '#E8F0EA', [0, 0, CARD.width, CARD.height], 32);
    context.clip();
    if (side === 'front') drawFront(context);
    else drawBack(context);
  });
}

function drawFront(context: Context): void {
  box(context, '#1F6F5C', [0, 0, CARD.width, 104]);
  write(context, 'IDENTITY CARD · SPECIMEN', 'bold 40px sans-serif', [40, 68], '#FFFFFF');
  box(context, '#B9CBD9', [40, 144, 250, 340], 12);
  box(context, '#2C3E5C', [62, 362, 206, 122], [90, 90, 0, 0]);
  box(context, '#D9A884', [103, 200, 124, 152], 62);
  const lines = { Surname: 'REED', 'Given names': 'Tom', Number: 'X4RT 2290 17' };
  Object.entries(lines).forEach(([label, value], index) => {
    write(context, label, '24px sans-serif', [330, 176 + index * 116]);
    write(context, value, 'bold 44px sans-serif', [330, 226 + index * 116]);
  });
}

function drawBack(context: Context): void {
  box(context, '#22262B', [0, 52, CARD.width, 104]);
  box(context, '#D8B24A', [40, 204, 124, 96], 14);
  write(context, '12 Birch Lane, Exampleton', '34px sans-serif', [204, 264]);
  write(context, 'IDUTOX4RT229017<<<<<<<<<<<<<<<', '42px monospace', [40, 410]);
  write(context, 'REED<<TOM<<<<<<<<<<<<<<<<<<<<<', '42px monospace', [40, 476]);
}

function box(
  context: Context,
  color: string,
  area: [x: number, y: number, width: number, height: number],
  radii: number | number[] = 0,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...area, radii);
  context.fill();
}

function write(
  context: Context,
  text: string,
  font: string,
  place: [x: number, y: number],
  color = '#1B2A26',
): void {
  context.fillStyle = color;
  context.font = font;
  context.direction = 'ltr';
  context.fillText(text, ...place);
}
