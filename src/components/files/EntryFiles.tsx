import type { ReactNode } from 'react';

import { FileStrip } from './FileStrip';
import { fileFields, type Entry } from '../../vault/model/entry';

/** The files of a stored entry. Those of a kept version can only be opened. */
export function EntryFiles({ entry, isKept }: { entry: Entry; isKept?: boolean }): ReactNode {
  return (
    <FileStrip
      files={fileFields(entry)}
      owner={isKept ? undefined : { entryId: entry.id, isDraft: false }}
      invites={entry.category === 'idDocument'}
    />
  );
}
