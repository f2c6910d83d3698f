import { useState, type ReactNode } from 'react';

import { ExportForm } from '../../components/backup/ExportForm';
import { SaveBackup } from '../../components/backup/SaveBackup';
import type { ExportedBackup } from '../../store/backup/backupExport';

export default function ExportScreen(): ReactNode {
  const [backup, setBackup] = useState<ExportedBackup | null>(null);
  return backup ? <SaveBackup backup={backup} /> : <ExportForm onExported={setBackup} />;
}
