import { parseTime } from './times';

const TIME = Date.UTC(2024, 2, 5, 9, 30);

describe('parseTime', () => {
  it.each([
    '2024-03-05T09:30:00Z',
    '2024-03-05T09:30:00.0000000Z',
    '2024-03-05 10:30+01:00',
    '\n  2024-03-05T09:30:00Z\n',
    'Tue Mar 05 2024 01:30:00 GMT-0800 (Pacific Standard Time)',
  ])('reads %j', (written) => {
    expect(parseTime(written)).toBe(TIME);
  });

  it.each(['3/5/2024', '5 March 2024', '7', '', null])('makes no guess at %j', (written) => {
    expect(parseTime(written)).toBeNaN();
  });
});
