import { readRichText } from './richText';
import { nodeCrypto } from '../../../test/phone/crypto';
import { ImportError } from '../importError';

const read = (html) => readRichText(html, nodeCrypto);

describe('readRichText', () => {
  it.each([
    ['blocks as lines', '<div>12</div>\n  <div>34</div>', '12\n34'],
    ['an empty line', '<div>a</div><div><br/></div><div>b<br/></div><div>c</div>', 'a\n\nb\nc'],
    ['a partly bold word as one', 'he<b>ron</b>58', 'heron58'],
    ['named entities', 'caf&eacute;&nbsp;&euro; &amp;lt;', 'café € &lt;'],
    ['two spaces as two', 'a  b', 'a  b'],
    [
      'cells apart',
      '<table><tr><td><p>12</p></td><td><br/></td><td>34</td></tr></table>5',
      '12 |  | 34\n5',
    ],
    [
      'inner lists',
      '<ol><li><div>a</div><ul><li>b</li></ul></li><li>c</li></ol>',
      '1. a\n  - b\n2. c',
    ],
    [
      'old checkboxes',
      '<div><en-todo checked="true"/>a</div><div><en-todo/>b</div>',
      '- [x] a\n- [ ] b',
    ],
    ['new checkboxes', '<ul><li style="--en-checked:true;"><div>a</div></li></ul>', '- [x] a'],
    ['an address once', '<a href="https://a.example/">a.example</a>', 'a.example'],
    ['code with its layout', '<pre>a\n  b</pre>', 'a\n  b'],
    [
      'a code struck out by its style',
      '<span style="text-decoration: line-through;">0011</span>0042',
      '~~0011~~0042',
    ],
    ['a list from its own start', '<ol start="13"><li>a</li><li>b</li></ol>', '13. a\n14. b'],
    ['a struck-out code as such', '<s>0011</s>0042', '~~0011~~0042'],
  ])('reads %s', (_, html, text) => {
    expect(read(html).text).toBe(text);
  });

  it('makes a file of a picture that is written into the text', () => {
    expect(read('<img src="data:image/png;base64,c2Nhbg==">')).toMatchObject({
      text: '',
      files: [{ name: 'image.png' }],
    });
  });

  it('refuses tags nested without end', () => {
    expect(() => read('<div>'.repeat(501))).toThrow(new ImportError('damaged'));
  });
});
