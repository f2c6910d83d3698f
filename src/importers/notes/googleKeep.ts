import { checkbox, joinParagraphs, noteItem } from './noteItem';
import { nodes, text, type Node } from '../formats/json';
import { folderOf, type Archive } from '../formats/zip';
import {
  sourceField,
  type Export,
  type SourceFile,
  type SourceItem,
  type Surroundings,
} from '../sourceItem';

/** A note may name a file with the first ending while the ZIP has it with the second. */
const OTHER_ENDINGS: [RegExp, string][] = [
  [/\.jpeg$/, '.jpg'],
  [/\.jpg$/, '.jpeg'],
  [/\.3gpp?$/, '.3gp'],
];

export function isKeepNote(json: Node): boolean {
  return 'userEditedTimestampUsec' in json || ('isTrashed' in json && 'isPinned' in json);
}

/** Google Takeout gives each note a file of its own. */
export function readKeepNote(note: Node, around: Surroundings): Export {
  return { source: 'Google Keep', items: [() => toSourceItem(note, around)] };
}

/** Takeout repeats each note as a web page, and adds an index and a list of the labels. */
export function takeKeepCopies(archive: Archive, notePath: string): void {
  const folder = folderOf(notePath);
  archive.take(notePath.replace(/json$/i, 'html'));
  archive.take(`${folder}Labels.txt`);
  archive.take(`${folderOf(folder.slice(0, -1))}archive_browser.html`);
}

function toSourceItem(note: Node, around: Surroundings): SourceItem {
  const checklist = nodes(note.listContent).map(
    (line) => checkbox(line.isChecked === true) + text(line.text),
  );
  const body = joinParagraphs([text(note.textContent), checklist.join('\n')]);
  const links = nodes(note.annotations).map(({ url }) => text(url));
  return noteItem(body, {
    title: text(note.title),
    fields: links.filter((url) => !body.includes(url)).map((url) => sourceField('URL', url)),
    files: nodes(note.attachments).map(({ filePath }) => fileOf(text(filePath), around)),
    tags: nodes(note.labels)
      .map(({ name }) => text(name))
      .join('\n'),
    favorite: note.isPinned === true,
    trashed: note.isTrashed === true,
    createdAt: fromMicroseconds(note.createdTimestampUsec),
    changedAt: fromMicroseconds(note.userEditedTimestampUsec),
  });
}

function fileOf(name: string, { archive, folder }: Surroundings): SourceFile | undefined {
  const names = [name, ...OTHER_ENDINGS.map(([ending, other]) => name.replace(ending, other))];
  const found = names.find((candidate) => archive.peek(folder + candidate));
  return found === undefined ? undefined : archive.take(folder + found);
}

function fromMicroseconds(value: unknown): number {
  return Number(text(value)) / 1000;
}
