import { useState, type ReactNode } from 'react';

import type { SavedBackup } from '../../actions/startAgain';
import { EraseStep } from '../../components/startAgain/EraseStep';
import { SaveStep } from '../../components/startAgain/SaveStep';

export default function StartAgainScreen(): ReactNode {
  const [saved, setSaved] = useState<SavedBackup | null>(null);

  if (saved) return <EraseStep saved={saved} onBack={() => setSaved(null)} />;
  return <SaveStep onSaved={setSaved} />;
}
