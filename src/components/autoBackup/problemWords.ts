import type { TFunction } from 'i18next';

import type { AutoBackupProblem } from '../../store/autoBackupStore';

export function problemWords(t: TFunction, problem: AutoBackupProblem): string {
  return problem === 'failed' || problem === 'tooLarge'
    ? t(`exportBackup.${problem}`)
    : t(`autoBackup.problems.${problem}`);
}
