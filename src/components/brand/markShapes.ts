/** The mark, a stitched pocket with a keyhole. The app and its icons are drawn from these shapes. */
export const MARK = {
  /** The side of the square that the paths are drawn in. */
  size: 64,
  cornerRadius: 16,
  pocket:
    'M17 13H47Q50 13 50 16V39.5Q50 43.5 46.5 45.4L34.4 52Q32 53.3 29.6 52L17.5 45.4Q14 43.5 14 39.5V16Q14 13 17 13Z',
  hem: 'M14 19.5H50',
  stitches: 'M18 23.5V39.2Q18 41.1 19.7 42L32 48.7M46 23.5V39.2Q46 41.1 44.3 42L32 48.7',
  stitchPattern: '2.2 2.68',
  threadWidth: 1.3,
  keyhole: 'M30.2 34A4.4 4.4 0 1 1 33.8 34L34.9 39.6Q35.1 40.8 33.9 40.8H30.1Q28.9 40.8 29.1 39.6Z',
};
