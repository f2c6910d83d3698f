import type { ReactNode } from 'react';

import { CardFace } from './CardFace';
import { DocumentFace } from './DocumentFace';
import { EntryEnd } from './EntryEnd';
import { EntryHeading } from './EntryHeading';
import { FieldCards } from './FieldCards';
import { RevealedFields } from './RevealedFields';
import type { Entry } from '../../vault/model/entry';

interface EntryContentsProps {
  entry: Entry;
  /** True for an earlier version or a deleted entry. */
  isKept?: boolean;
  /** Goes after the fields. */
  children?: ReactNode;
}

/** An entry from top to bottom, drawn like the thing that it holds. */
export function EntryContents({ entry, isKept, children }: EntryContentsProps): ReactNode {
  return (
    <RevealedFields>
      <Face entry={entry} />
      <FieldCards entry={entry} isKept={isKept} />
      {children}
      <EntryEnd entry={entry} />
    </RevealedFields>
  );
}

function Face({ entry }: { entry: Entry }): ReactNode {
  if (entry.category === 'card') return <CardFace entry={entry} />;
  if (entry.category === 'idDocument') return <DocumentFace entry={entry} />;
  return <EntryHeading entry={entry} />;
}
