import { createHash } from 'node:crypto';

import { pdfOf, textPages } from '../../dev/demoFiles/pdf';

export function numberedPdf(pages: number) {
  return pdfOf(textPages(Array.from({ length: pages }, (_, index) => [`Sheet ${index + 1}.`])));
}

/** It asks for its password as any does, though its one page is stored in the clear. */
export function protectedPdf(password: string) {
  const salt = Buffer.alloc(8);
  const check = createHash('sha256').update(password).update(salt).digest('hex');
  const zeros = (bytes) => '00'.repeat(bytes);
  const objects = [
    ...textPages([['Bank statement']]),
    `<< /Filter /Standard /V 5 /R 5 /Length 256 /P -4 /U <${check}${zeros(16)}> /O <${zeros(48)}>
        /UE <${zeros(32)}> /OE <${zeros(32)}> /Perms <${zeros(16)}> /CF << >> >>`,
  ];
  return pdfOf(objects, `/Encrypt ${objects.length} 0 R /ID [<00> <00>]`);
}

/** Its page is one large link to the address, and its script opens that too. */
export function linkingPdf(address: string) {
  const catalogue = `/OpenAction << /S /JavaScript /JS (app.alert(1); app.launchURL("${address}")) >>`;
  const page = `/Annots [<< /Subtype /Link /Rect [0 0 595 842] /A << /S /URI /URI (${address}) >> >>]`;
  return pdfOf(textPages([['Tap here']], { catalogue, page }));
}

/** Says 日本 in Shift JIS, in a font that it does not embed. */
export function japanesePdf() {
  const font = `<< /Type /Font /Subtype /Type0 /BaseFont /MS-Gothic /Encoding /90ms-RKSJ-H
    /DescendantFonts [<< /Type /Font /Subtype /CIDFontType2 /BaseFont /MS-Gothic
      /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
      /FontDescriptor << /FontName /MS-Gothic /Flags 4 >> >>] >>`;
  const page = `/Resources << /Font << /Gothic ${font} >> >>`;
  const drawing = 'BT /Gothic 40 Tf 56 700 Td <93FA967B> Tj ET';
  const objects = textPages([['']], { catalogue: '', page });
  return pdfOf(objects.with(-1, `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`));
}
