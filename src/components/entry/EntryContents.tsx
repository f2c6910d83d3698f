import type { ReactNode } from 'react';

import { CardFace } from './CardFace';
import { DocumentFace } from './DocumentFace';
import { EntryEnd } from './EntryEnd';
import { EntryHeading } from './EntryHeading';
import { FieldCards } from './FieldCards';
import { RevealedFields } from './RevealedFields';
import type { Entry } from '../../vault/model/entry';
import { EntryFiles } from '../files/EntryFiles';

interface EntryContentsProps {
  entry: Entry;
  /** True for an earlier version or a deleted entry. */
  isKept?: boolean;
  /** Goes after the fields. */
  children?: ReactNode;
}

/** An entry from top to bottom, drawn like the thing that it holds. */
export function EntryContents({ entry, isKept, children }: EntryContentsProps): ReactNode {
  const files = <EntryFiles entry={entry} isKept={isKept} />;
  // A document's photo is what gets asked for. Anywhere else, files must not push a PIN down.
  const leadsWithFiles = entry.category === 'idDocument';

  return (
    <RevealedFields>
      <Face entry={entry} />
      {leadsWithFiles && files}
      <FieldCards entry={entry} isKept={isKept} />
      {children}
      {!leadsWithFiles && files}
      <EntryEnd entry={entry} />
    </RevealedFields>
  );
}

function Face({ entry }: { entry: Entry }): ReactNode {
  if (entry.category === 'card') return <CardFace entry={entry} />;
  if (entry.category === 'idDocument') return <DocumentFace entry={entry} />;
  return <EntryHeading entry={entry} />;
}
