import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DifferenceChoice } from './DifferenceChoice';
import { combineTwins, keepCopy } from '../../actions/settleConflict';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useTask } from '../../hooks/useTask';
import { differencesOf, type Side } from '../../vault/merge/combine';
import type { Twins } from '../../vault/merge/twins';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Button } from '../ui/inputs/Button';
import { Screen } from '../ui/layout/Screen';
import { Text } from '../ui/text/Text';

export function CompareTwins({ twins }: { twins: Twins }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const showSnackbar = useSnackbar();
  const { isWide } = useTheme();
  const [chosen, setChosen] = useState<Record<string, Side>>({});
  const differences = differencesOf(twins);

  function showOriginal(): void {
    const entryId = twins.original.id;
    router.dismissTo({ pathname: '/', params: isWide ? { entryId } : {} });
    if (!isWide) router.navigate(`/entry/${entryId}`);
  }

  const combining = useTask(async () => {
    const fromCopy = differences.filter(
      ({ key, suggested }) => (chosen[key] ?? suggested) === 'copy',
    );
    const isCombined = await combineTwins(app, twins, new Set(fromCopy.map(({ key }) => key)));
    if (!isCombined) return showSnackbar(t('compare.changed'), 'warning');
    showSnackbar(t('compare.combined'));
    showOriginal();
  });

  const keeping = useTask(async () => {
    if (await keepCopy(app, twins.copy, twins.original)) router.back();
    else showSnackbar(t('compare.changed'), 'warning');
  });

  const footer = (
    <>
      <Button
        label={t('compare.combine')}
        busy={combining.busy}
        disabled={keeping.busy}
        onPress={combining.run}
      />
      <Button
        label={t('compare.keepBoth')}
        variant="secondary"
        busy={keeping.busy}
        disabled={combining.busy}
        onPress={keeping.run}
      />
    </>
  );
  return (
    <Screen title={twins.original.title} onBack={router.back} footer={footer}>
      <Text tone="secondary">{t(differences.length > 0 ? 'compare.message' : 'compare.same')}</Text>
      {differences.map((difference) => (
        <DifferenceChoice
          key={difference.key}
          twins={twins}
          difference={difference}
          chosen={chosen[difference.key] ?? difference.suggested}
          onChoose={(side) => setChosen({ ...chosen, [difference.key]: side })}
        />
      ))}
    </Screen>
  );
}
