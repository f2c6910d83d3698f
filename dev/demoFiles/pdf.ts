const A4 = '[0 0 595 842]';

/** Numbers the objects from 1. The first must be the catalogue. Only ASCII may be used. */
export function pdfOf(objects: string[], trailer = ''): Uint8Array {
  let text = '%PDF-1.4\n';
  let table = '0000000000 65535 f \n';
  objects.forEach((object, index) => {
    table += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const size = objects.length + 1;
  const end = `trailer\n<< /Size ${size} /Root 1 0 R ${trailer} >>\nstartxref\n${text.length}\n%%EOF\n`;
  return new TextEncoder().encode(`${text}xref\n0 ${size}\n${table}${end}`);
}

/** The objects of a PDF whose pages each have a heading, and lines under it. */
export function textPages(pages: string[][], more = { catalogue: '', page: '' }): string[] {
  const font = (name: string): string => `<< /Type /Font /Subtype /Type1 /BaseFont /${name} >>`;
  const resources = `<< /Font << /Bold ${font('Helvetica-Bold')} /Plain ${font('Helvetica')} >> >>`;
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');

  return [
    `<< /Type /Catalog /Pages 2 0 R ${more.catalogue} >>`,
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox ${A4} /Resources ${resources} >>`,
    ...pages
      .map(drawPage)
      .flatMap((drawing, index) => [
        `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R ${more.page} >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ]),
  ];
}

function drawPage([heading, ...lines]: string[]): string {
  return [
    '0.12 0.3 0.55 rg 0 732 595 110 re f',
    `1 g BT /Bold 28 Tf 56 776 Td (${heading}) Tj ET`,
    `0.1 g BT /Plain 16 Tf 32 TL 56 700 Td ${lines.map((line) => `(${line}) '`).join(' ')} ET`,
  ].join('\n');
}
