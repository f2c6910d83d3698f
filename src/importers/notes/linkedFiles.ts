import { TEXT_FILE } from './textFiles';
import { groupBy } from '../../lib/groupBy';
import { folderOf, type Archive } from '../formats/zip';
import type { SourceFile } from '../sourceItem';

/** Takes the files that a note in this folder shows or links to. */
export type LinkFollower = (markdown: string, folder: string) => SourceFile[];

/** The target of "[Scan](scan.pdf)", "[Scan](<my scan.pdf> "Title")" or "[[scan.pdf|Scan]]". */
const LINK_TARGET = /(?:\]\(<?|\[\[)([^\n"<>|#()[\]]+)/g;

export function createLinkFollower(archive: Archive): LinkFollower {
  const pathsByName = groupBy(archive.paths(), (path) => path.slice(folderOf(path).length));

  function find(target: string, folder: string): string[] {
    const path = [resolve(folder + target), target].find((candidate) => archive.peek(candidate));
    if (path) return [path];
    // A bare name stands for the only file of that name, wherever it is.
    const named = pathsByName.get(target) ?? [];
    return named.length === 1 ? named : [];
  }

  return (markdown, folder) => {
    const paths = new Set<string>();
    for (const [, target = ''] of markdown.matchAll(LINK_TARGET)) {
      for (const path of find(unescaped(target.trim()), folder)) paths.add(path);
    }
    return [...paths]
      .filter((path) => !TEXT_FILE.test(path))
      .flatMap((path) => archive.take(path) ?? []);
  };
}

function resolve(path: string): string {
  const levels: string[] = [];
  for (const level of path.split('/')) {
    if (level === '..') levels.pop();
    else if (level !== '.') levels.push(level);
  }
  return levels.join('/');
}

function unescaped(target: string): string {
  try {
    return decodeURIComponent(target);
  } catch {
    // A name such as "100%.png" was never escaped.
    return target;
  }
}
