import { stampText } from './stampText';
import { createI18n } from '../../i18n/i18n';

const stampFor = (typed) => stampText(typed, new Date(2027, 0, 8, 23, 30), createI18n());
const withName = (name) => `For \u2068${name}\u2069, January\u00A08,\u00A02027`;

it.each(['Hotel Aurora', '<b>"A" & \'B\'</b>', 'فندق 👩‍💼', '$& $t(app.name)', '{{date}}'])(
  'keeps %p as it was typed',
  (name) => {
    expect(stampFor(name)).toBe(withName(name));
  },
);

it('drops line breaks, and marks that would turn the date around', () => {
  expect(stampFor(' Hotel\n\u2069\u202EAurora ')).toBe(withName('Hotel Aurora'));
});

it('is empty without a name', () => {
  expect(stampFor(' \n')).toBe('');
});
