import { noteItem } from './noteItem';

describe('a note without a title', () => {
  it.each([
    ['# Bike lock', 'Bike lock'],
    ['# Wi-Fi password', 'Wi-Fi password'],
    ['Door code', 'Door code'],
  ])('is titled by the first line %j', (line, title) => {
    expect(noteItem(`${line}\n0042`).title).toBe(title);
  });

  it.each([
    '0042',
    'Shed 042',
    'Safe 12-34-5',
    'الباب ٠٠٤٢',
    'Sunshine!23',
    'sunshine',
    'Sunshine',
    'Wifi sunshine',
    'Correct Horse Battery Staple',
    'WLAN-Schlüssel Sonnenblume',
    'パスワードはさくら',
    '# Shed 0042',
    'Router: sunshine',
    'The password is sunshine',
    'correct horse battery staple',
    '- [ ] Milk',
  ])('is not titled by the first line %j', (line) => {
    expect(noteItem(`${line}\nAt home`).title).toBe('');
  });

  it('is not titled by its only line', () => {
    expect(noteItem('Sunshine\n').title).toBe('');
  });
});

describe("a note's text", () => {
  it("has Markdown's checkboxes in the vault's form", () => {
    expect(noteItem('* [X] a\r\n\t+ [ ] b\r\n* 0042').note).toBe('- [x] a\n  - [ ] b\n* 0042');
  });
});
