import { noteItem } from './noteItem';
import { list, nodes, text, type Node } from '../formats/tree';
import type { Export, SourceItem, Surroundings } from '../sourceItem';

export function readSimplenote(file: Node, { archive }: Surroundings): Export {
  // The ZIP repeats each note as a text file.
  archive.ignore(/\.txt$/);
  const active = nodes(file.activeNotes).map((note) => () => toSourceItem(note));
  const trashed = nodes(file.trashedNotes).map((note) => () => ({
    ...toSourceItem(note),
    trashed: true,
  }));
  return { source: 'Simplenote', items: active.concat(trashed) };
}

function toSourceItem(note: Node): SourceItem {
  return noteItem(text(note.content), {
    tags: list(note.tags).map(text).join('\n'),
    favorite: note.pinned === true,
    createdAt: Date.parse(text(note.creationDate)),
    changedAt: Date.parse(text(note.lastModified)),
  });
}
