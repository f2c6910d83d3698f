import { useEffect, useState, type ReactNode } from 'react';

import type { ExportedBackup } from '../../actions/exportBackup';
import { ExportForm } from '../../components/backup/ExportForm';
import { SaveBackup } from '../../components/backup/SaveBackup';

export default function ExportScreen(): ReactNode {
  const [backup, setBackup] = useState<ExportedBackup | null>(null);

  // If it fails, the next lock or start deletes the file.
  useEffect(() => () => void backup?.file.discard().catch(() => undefined), [backup]);

  if (backup) return <SaveBackup backup={backup} />;
  return <ExportForm onExported={setBackup} />;
}
