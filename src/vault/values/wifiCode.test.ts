import jsQR from 'jsqr';

import { wifiCodeOf } from './wifiCode';
import { makeEntry, makeField, roleField } from '../../../test/entries';
import { qrModules } from '../../lib/qrModules';

const PIXELS_PER_MODULE = 4;

function network(name, password, ...others) {
  const fields = [roleField('wifiName', name), roleField('wifiPassword', password), ...others];
  return makeEntry({ category: 'wifi', fields });
}

function drawAndScan(text) {
  const rows = qrModules(text);
  const enlarged = (items) => items.flatMap((item) => Array(PIXELS_PER_MODULE).fill(item));
  const pixels = enlarged(rows)
    .flatMap(enlarged)
    .flatMap((isDark) => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  const side = rows.length * PIXELS_PER_MODULE;
  return jsQR(Uint8ClampedArray.from(pixels), side, side).data;
}

it('names the network and its password', () => {
  expect(wifiCodeOf(network('Home', '00425678'))).toBe('WIFI:T:WPA;S:Home;P:00425678;;');
});

it('marks a network without a password as open', () => {
  expect(wifiCodeOf(network('Guest', ''))).toBe('WIFI:T:nopass;S:Guest;;');
});

it.each([
  ['WEP', 'WIFI:T:WEP;S:Home;P:0a1b2c3d4e;;'],
  ['wpa2p', 'WIFI:T:WPA;S:Home;P:0a1b2c3d4e;;'],
  ['ask Tom', 'WIFI:T:WPA;S:Home;P:0a1b2c3d4e;;'],
  ['none', 'WIFI:T:nopass;S:Home;;'],
])('follows the security type %j', (type, code) => {
  expect(wifiCodeOf(network('Home', '0a1b2c3d4e', roleField('wifiSecurity', type)))).toBe(code);
});

it.each([
  ['true', 'WIFI:T:WPA;S:Home;P:pw;H:true;;'],
  ['false', 'WIFI:T:WPA;S:Home;P:pw;;'],
])('follows "hidden network: %s"', (hidden, code) => {
  expect(wifiCodeOf(network('Home', 'pw', roleField('wifiHidden', hidden)))).toBe(code);
});

it('reads the options that were imported with no role', () => {
  const imported = [
    makeField({ label: 'Security', value: 'WEP' }),
    makeField({ label: 'Hidden', value: 'true' }),
  ];
  expect(wifiCodeOf(network('Home', 'pw', ...imported))).toBe('WIFI:T:WEP;S:Home;P:pw;H:true;;');
});

it('escapes the characters that the format uses', () => {
  expect(wifiCodeOf(network('a;P:b', '\\;,:"'))).toBe(
    String.raw`WIFI:T:WPA;S:a\;P\:b;P:\\\;\,\:\";;`,
  );
});

it('keeps spaces at either end', () => {
  expect(wifiCodeOf(network(' Home ', 'open sesame '))).toBe(
    'WIFI:T:WPA;S: Home ;P:open sesame ;;',
  );
});

it('has no code without a network name', () => {
  expect(wifiCodeOf(network('', 'open sesame'))).toBeNull();
});

it('has no code for a value that is too long to draw', () => {
  expect(wifiCodeOf(network('Home', 'x'.repeat(10_000)))).toBeNull();
});

it.each(['Home', 'Łódź Καφέ', 'شبكة البيت', '我的网络 📶'])(
  'is read back from its picture for the network %j',
  (name) => {
    expect(drawAndScan(wifiCodeOf(network(name, 'pão;42')))).toBe(
      `WIFI:T:WPA;S:${name};P:pão\\;42;;`,
    );
  },
);

it('has the password of an entry that version 1 changed to Wi-Fi', () => {
  const fields = [roleField('wifiName', 'Attic'), roleField('password', 'otter')];

  expect(wifiCodeOf(makeEntry({ category: 'wifi', fields }))).toBe('WIFI:T:WPA;S:Attic;P:otter;;');
});
