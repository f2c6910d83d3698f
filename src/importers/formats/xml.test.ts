import { childText, parseXml } from './xml';
import { ImportError } from '../importError';

const DAMAGED = new ImportError('damaged');

async function parseRows(xml) {
  const rows = [];
  const top = await parseXml(xml, { name: 'row', take: (row) => rows.push(row) });
  return { top, rows };
}

describe('parseXml', () => {
  it.each([
    [' \t a \n\n', ' \t a \n\n'],
    ['a\r\nb\rc', 'a\nb\nc'],
    ['a&#13;&#10;b', 'a\r\nb'],
    ['&lt;&gt;&quot;&apos;&amp;amp;', '<>"\'&amp;'],
    ['&#233;&#x1F511;&#128273;', 'é🔑🔑'],
    ['&nbsp;&constructor;', '&nbsp;&constructor;'],
    ['a <![CDATA[ </top> &amp; ]]> b', 'a  </top> &amp;  b'],
    ['a<!-- <b> -->c', 'ac'],
  ])('reads the text %j as %j', async (written, meant) => {
    expect((await parseXml(`<top>${written}</top>`)).text).toBe(meant);
  });

  it('skips a DOCTYPE that declares nothing', async () => {
    expect((await parseXml('<!DOCTYPE top SYSTEM "top.dtd"><top>&a;</top>')).text).toBe('&a;');
  });

  it('refuses to hold more than a million elements', async () => {
    const xml = `<top>${'<a/>'.repeat(1_000_000)}</top>`;
    await expect(parseXml(xml)).rejects.toEqual(new ImportError('tooManyItems'));
  });

  it('does not count the elements of records that it has handed over', async () => {
    const xml = `<top>${`<row>${'<a/>'.repeat(1000)}</row>`.repeat(1001)}</top>`;
    expect((await parseXml(xml, { name: 'row', take: () => {} })).name).toBe('top');
  });

  it('decodes attributes', async () => {
    const { attributes } = await parseXml(`<top a="1 &amp; 2" b='&#x1F511;'/>`);
    expect(attributes).toEqual({ a: '1 & 2', b: '🔑' });
  });

  it('hands the records over and keeps only the rest', async () => {
    const { top, rows } = await parseRows('<top><row>1</row><title/><row>2</row></top>');
    expect(rows).toMatchObject([{ text: '1' }, { text: '2' }]);
    expect(top.children).toMatchObject([{ name: 'title' }]);
  });

  it.each([
    ['directly', '<top><row><row/></row></top>'],
    ['deeper', '<top><row><old><row/></old></row></top>'],
  ])('does not hand over a record that stands %s within another', async (_, xml) => {
    expect((await parseRows(xml)).rows).toHaveLength(1);
  });

  describe('with elements that nobody reads', () => {
    const parse = (xml) =>
      parseXml(xml, { name: 'row', take: () => {}, unread: /<Icon>\d<\/Icon>/g });

    it('leaves them out', async () => {
      const top = await parse('<top><Icon>7</Icon><Name>a</Name><Icon>8</Icon></top>');
      expect(top.children).toMatchObject([{ name: 'Name' }]);
    });

    it('keeps text that only looks like one', async () => {
      expect((await parse('<top><![CDATA[<Icon>7</Icon>]]></top>')).text).toBe('<Icon>7</Icon>');
    });

    it('keeps such text where its CDATA section starts at the very end of a piece', async () => {
      const { text } = await parse(`<top>${'a'.repeat(32_760)}<![CDATA[<Icon>7</Icon>]]></top>`);

      expect(text.slice(32_760)).toBe('<Icon>7</Icon>');
    });
  });

  it('reads every record of a long file alike, wherever the file is cut into pieces', async () => {
    const row = '<row a="1>2">&amp;\r\n🔑<![CDATA[<b>]]><!-- <c> --></row>';
    const padded = Array.from({ length: 20_000 }, (_, index) => row + ' '.repeat(index % 11));
    const { rows } = await parseRows(`<top>${padded.join('')}</top>`);
    const right = rows.filter((row) => row.attributes.a === '1>2' && row.text === '&\n🔑<b>');
    expect(right.length).toBe(20_000);
  });

  it('lets a timer run before a long file is finished', async () => {
    const timer = jest.fn();
    setTimeout(timer);
    await parseXml(`<top>${'<row/>'.repeat(500_000)}</top>`, { name: 'row', take: () => {} });
    expect(timer).toHaveBeenCalled();
  });

  it('refuses a file that is cut off at any point', async () => {
    const xml = '<?xml version="1.0"?><top><a b="c">d&amp;<![CDATA[e]]><!-- f --></a></top>';
    for (let length = 0; length < xml.length; length++) {
      await expect(parseXml(xml.slice(0, length))).rejects.toEqual(DAMAGED);
    }
  });

  it.each([
    ['tags that cross', '<top><secret></top></secret>'],
    ['a closing tag too many', '<top/></secret>'],
    ['a second top element', '<top/><top/>'],
    ['text after the top element', '<top/>secret'],
    ['CDATA after the top element', '<top/><![CDATA[secret]]>'],
    ['an attribute without quotes', '<top a=secret/>'],
    ['the same attribute twice', '<top a="1" a="2"/>'],
    ['a character beyond Unicode', '<top>&#99999999;</top>'],
    ['a declared entity', '<!DOCTYPE top [<!ENTITY a "b">]><top>&a;</top>'],
    ['a DOCTYPE within an element', '<top><!DOCTYPE secret></top>'],
    ['101 levels', '<a>'.repeat(101) + '</a>'.repeat(101)],
  ])('refuses %s', async (_, xml) => {
    await expect(parseXml(xml)).rejects.toEqual(DAMAGED);
  });
});

describe('childText', () => {
  it('takes a missing child as empty', async () => {
    expect(childText(await parseXml('<top/>'), 'a')).toBe('');
  });

  it('refuses a child with tags inside', async () => {
    const top = await parseXml('<top><a>1<b>2</b></a></top>');
    expect(() => childText(top, 'a')).toThrow(DAMAGED);
  });
});
