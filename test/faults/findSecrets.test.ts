import { findSecrets } from './findSecrets';

const secrets = { title: 'Marked title?', value: 'Marked value' };

describe.each(['utf8', 'hex', 'base64', 'base64url'])('in %s', (encoding) => {
  it.each(['', 'a', 'ab'])('finds a secret that comes after "%s"', (prefix) => {
    const text = Buffer.from(`${prefix}${secrets.title} and more`).toString(encoding);

    expect(findSecrets(secrets, text)).toEqual(['title']);
  });
});
