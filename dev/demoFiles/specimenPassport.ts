import { dotsOf } from './dotLetters';
import { createPainting } from './png';

const PALETTE = {
  table: '3B3029',
  paper: 'EEF1E6',
  pattern: 'E1E8DA',
  band: '1F4C8C',
  ink: '1B222C',
  faint: '566579',
  backdrop: 'BFD0DE',
  skin: 'E0B08C',
  hair: '7A4E2D',
};
type Color = keyof typeof PALETTE;

interface Holder {
  surname: string;
  givenNames: string;
  number: string;
}

/** A made-up passport on a dark table, as a PNG. */
export function drawSpecimenPassport({ surname, givenNames, number }: Holder): Uint8Array {
  const { fill, toPng } = createPainting(1400, 1000, PALETTE);

  function write(color: Color, text: string, x: number, y: number, dot: number): void {
    for (const [column, row] of dotsOf(text))
      fill(color, x + column * dot, y + row * dot, dot, dot);
  }

  function disc(color: Color, x: number, y: number, radius: number): void {
    for (let row = -radius; row < radius; row += 1) {
      const half = Math.round(Math.sqrt(radius ** 2 - row ** 2));
      fill(color, x - half, y + row, 2 * half, 1);
    }
  }

  fill('paper', 80, 70, 1240, 860);
  for (let y = 220; y < 740; y += 20) fill('pattern', 80, y, 1240, 6);
  fill('band', 80, 70, 1240, 130);
  write('paper', 'Specimen passport', 140, 107, 8);

  fill('backdrop', 140, 260, 340, 440);
  disc('hair', 310, 440, 120);
  disc('skin', 310, 470, 96);
  fill('skin', 275, 550, 70, 50);
  fill('band', 180, 600, 260, 100);

  const details = { Surname: surname, 'Given names': givenNames, Number: number, Valid: 'Nowhere' };
  Object.entries(details).forEach(([label, value], index) => {
    write('faint', label, 550, 262 + index * 120, 3);
    write('ink', value, 550, 296 + index * 120, 6);
  });

  write('ink', `P<UTO${surname}<<${givenNames}`.padEnd(44, '<'), 170, 785, 4);
  write('ink', `${number}<UTO<SPECIMEN`.padEnd(44, '<'), 170, 850, 4);
  return toPng();
}
