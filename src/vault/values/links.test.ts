import { linkOf } from './links';
import { makeField, roleField } from '../../../test/entries';

it.each([
  ['+44 20 7946 0100', 'tel:+442079460100'],
  ['+44 (0)20 7946-0100', 'tel:+442079460100'],
  ['(202) 555.0100', 'tel:2025550100'],
  ['030/23125000', 'tel:03023125000'],
  ['\u202a＋٩٧١ ٤ ٥٥٥ ٠١٠٠\u202c', 'tel:+97145550100'],
  ['0044 (0)20 7946 0000', 'tel:00442079460000'],
  ['(+44) (0)20 7946 0000', 'tel:+442079460000'],
  ['(0)20 7946 0000', 'tel:02079460000'],
  ['+38 (044) 555 01 00', 'tel:+380445550100'],
  ['030 / 1234567', 'tel:0301234567'],
  ['+49 (0)30 / 1234567', 'tel:+49301234567'],
  ['03ー1234ー5678', 'tel:0312345678'],
  ['0800 123 456 (24h)', 'tel:0800123456'],
  ['159', 'tel:159'],
])('dials the phone number %p', (value, url) => {
  expect(linkOf(roleField('phone', value))).toEqual({ kind: 'phone', url });
});

it.each([
  '*#06#',
  '**21*5550100#',
  '＊21＊5550100＃',
  '5550100%23',
  '5550100,,4821',
  '5550100;4821',
  '555+0100',
  '5550100 ext. 12',
  '116 116 / 117 117',
  '116 116\n117 117',
  '020 7946 0000/0001',
  '+44 20 7946 0000/0001',
  '112/999',
  '091/092',
  '44 (0)20 7946 0000',
  'tel:5550100',
  '4242424242424242',
  '+',
])('does not dial %p', (value) => {
  expect(linkOf(roleField('lostPhone', value))).toBeNull();
});

it.each([
  ['example.com', 'https://example.com'],
  [' example.com:8443/a?b=c#d ', 'https://example.com:8443/a?b=c#d'],
  ['bücher.example', 'https://bücher.example'],
  ['HTTP://example.com/Login', 'http://example.com/Login'],
  ['https://example.com/@marta', 'https://example.com/@marta'],
])('opens the website %p', (value, url) => {
  expect(linkOf(roleField('website', value))).toEqual({ kind: 'web', url });
});

it.each([
  'javascript:alert(1)',
  'javascript://example.com',
  'file:///notes.txt',
  'com.example.app://pay',
  'sms:5550100',
  'httpſ://example.com',
  '//example.com',
  'https://',
  'https://bank.example@other.example',
  'https://example.com/a b',
  'https://example.com/\u202egpj',
  'marta@example.com',
  'My bank',
  'bank',
])('does not open the website %p', (value) => {
  expect(linkOf(roleField('website', value))).toBeNull();
});

describe("a field of the user's own", () => {
  it.each(['+44 20 7946 0100', 'https://example.com'])('links to %p', (value) => {
    expect(linkOf(makeField({ value }))).not.toBeNull();
  });

  it.each(['020 7946 0100', 'marta.lindqvist'])('does not take %p for a link', (value) => {
    expect(linkOf(makeField({ value }))).toBeNull();
  });
});

it('never takes a password for a link', () => {
  expect(linkOf(roleField('password', 'https://example.com'))).toBeNull();
});
