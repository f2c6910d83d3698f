import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseBackup, type PickedBackup } from '../../actions/importBackup';
import type { FoundBackup } from '../../backup/backupFolder';
import { useApp } from '../../contexts/AppContext';
import { formatDate, formatDateTime } from '../../i18n/formatDates';
import { StepScreen, type StepPlace } from '../steps/StepScreen';
import { useTaskWithProblem } from '../tasks/useTaskWithProblem';
import { Badge } from '../ui/feedback/Badge';
import { Notice } from '../ui/feedback/Notice';
import { Column } from '../ui/layout/Column';
import { ListRow } from '../ui/layout/ListRow';

interface ChooseBackupStepProps extends StepPlace {
  backups: FoundBackup[];
  onChosen: (backup: PickedBackup) => void;
}

/** The backups in a folder, by date. */
export function ChooseBackupStep({
  backups,
  onChosen,
  onBack,
  ...place
}: ChooseBackupStepProps): ReactNode {
  const { t, i18n } = useTranslation();
  const app = useApp();
  const [tried, setTried] = useState<FoundBackup | null>(null);

  async function read(backup: FoundBackup): Promise<void> {
    setTried(backup);

    onChosen(await chooseBackup(app, backup, backups));
  }

  const { run, busy, problem } = useTaskWithProblem(read, () => t('backupFolder.damaged'));

  function titleOf({ date, file }: FoundBackup): string {
    if (date === null) return file.name;
    const format = date.includes('T') ? formatDateTime : formatDate;
    return format(date, i18n.language);
  }

  // Back gives up the whole import while a backup is read, or its next step would come up afterwards.
  return (
    <StepScreen
      {...place}
      onBack={busy ? router.back : onBack}
      title={t('backupFolder.title')}
      message={t('backupFolder.message')}
    >
      <Column>
        {backups.map((backup, index) => (
          <Column key={index}>
            <ListRow
              icon={Archive}
              title={titleOf(backup)}
              subtitle={backup.folderName}
              badge={backup === tried && busy && <Badge label={t('import.reading')} />}
              onPress={() => run(backup)}
            />
            {backup === tried && problem && <Notice tone="danger" message={problem} />}
          </Column>
        ))}
      </Column>
    </StepScreen>
  );
}
