import { formatsIn } from './numbers';
import { linkIdOf, parsePart, textIn } from './parts';
import { readSheet, type Workbook } from './readSheet';
import { childNamed, childrenNamed, type XmlElement } from '../formats/xml';
import type { Archive } from '../formats/zip';
import { ImportError } from '../importError';
import type { Export, Skipped } from '../sourceItem';
import type { Table } from '../tables/table';

export const WORKBOOK_PATH = 'xl/workbook.xml';

/** Every part but comments, pictures, text boxes and embedded files, which are listed. */
const BOOKKEEPING = /^(?!xl\/(?:comments|media\/|drawings\/drawing|embeddings\/))/;

/** Each sheet of an XLSX file as a table, hidden ones too. */
export async function readWorkbook(archive: Archive): Promise<Export> {
  archive.ignore(BOOKKEEPING);
  const top = await parsePart(archive, WORKBOOK_PATH);
  const links = (await parsePart(archive, 'xl/_rels/workbook.xml.rels')).children;
  const workbook = await readSharedParts(archive, top, links);
  const paths = new Map(links.map((link) => [link.attributes.Id, pathOf(link)]));

  const tables: Table[] = [];
  const skipped: Skipped[] = [];
  const readPaths = new Set<string>();
  for (const sheet of childrenNamed(childNamed(top, 'sheets'), 'sheet')) {
    const { name = '' } = sheet.attributes;
    const path = paths.get(linkIdOf(sheet)) ?? '';
    // A small file could otherwise have one large part read without end.
    if (readPaths.has(path)) throw new ImportError('damaged');
    readPaths.add(path);

    const { rows, roundedCells, linkedCells } = await readSheet(workbook, path);
    if (rows.length > 0) tables.push({ name, rows });
    for (const cell of roundedCells) {
      skipped.push({ title: `${name} ${cell}`, reason: 'roundedDigits', whole: false });
    }
    for (const cell of linkedCells) {
      skipped.push({ title: `${name} ${cell}`, reason: 'link', whole: false });
    }
  }
  return { source: 'XLSX', items: [], tables, skipped };
}

async function readSharedParts(
  archive: Archive,
  top: XmlElement,
  links: XmlElement[],
): Promise<Workbook> {
  const linkTo = (type: string): XmlElement | undefined =>
    links.find(({ attributes }) => attributes.Type?.endsWith(`/${type}`));
  const [toStrings, toStyles] = [linkTo('sharedStrings'), linkTo('styles')];

  const strings: string[] = [];
  if (toStrings) {
    await parsePart(archive, pathOf(toStrings), {
      name: 'si',
      take: (item) => strings.push(textIn(item)),
    });
  }
  const formats = formatsIn(toStyles && (await parsePart(archive, pathOf(toStyles))));
  const isFrom1904 = /^(?:1|true)$/.test(childNamed(top, 'workbookPr')?.attributes.date1904 ?? '');
  return { archive, strings, formats, isFrom1904, cellCount: 0, textLength: 0 };
}

function pathOf({ attributes: { Target: target = '' } }: XmlElement): string {
  return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
}
