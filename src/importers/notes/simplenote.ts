import { firstLineAsTitle, noteItem } from './noteItem';
import { list, nodes, text, type Node } from '../formats/json';
import { textOrNull } from '../formats/text';
import { parseTime } from '../formats/times';
import type { Archive } from '../formats/zip';
import type { Export, SourceItem, Surroundings } from '../sourceItem';

export function readSimplenote(file: Node, { archive }: Surroundings): Export {
  takeCopies(archive, nodes(file.activeNotes).concat(nodes(file.trashedNotes)));
  const active = nodes(file.activeNotes).map((note) => () => toSourceItem(note));
  const trashed = nodes(file.trashedNotes).map((note) => () => ({
    ...toSourceItem(note),
    trashed: true,
  }));
  return { source: 'Simplenote', items: active.concat(trashed) };
}

/** The ZIP repeats each note as a text file, with its tags at the end. Any other file is listed. */
function takeCopies(archive: Archive, notes: Node[]): void {
  const withoutLayout = (content: string): string => content.replace(/[\s,]+/g, '');
  const copies = new Set(
    notes.flatMap(({ content, tags }) =>
      [text(content), `${text(content)}Tags:${list(tags).map(text).join()}`].map(withoutLayout),
    ),
  );
  for (const path of archive.paths(/\.txt$/)) {
    const content = textOrNull(archive.peek(path));
    if (content !== null && copies.has(withoutLayout(content))) archive.take(path);
  }
}

function toSourceItem(note: Node): SourceItem {
  return noteItem(text(note.content), {
    title: firstLineAsTitle(text(note.content)),
    tags: list(note.tags).map(text).join('\n'),
    favorite: note.pinned === true,
    createdAt: parseTime(note.creationDate),
    changedAt: parseTime(note.lastModified),
  });
}
