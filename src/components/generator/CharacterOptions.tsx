import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHARACTER_CLASSES, type GeneratorOptions } from '../../passwords/generator';
import { Section } from '../ui/Section';
import { SettingSwitch } from '../ui/SettingSwitch';
import { useSnackbar } from '../ui/Snackbar';

interface CharacterOptionsProps {
  options: GeneratorOptions;
  onChange: (options: GeneratorOptions) => void;
}

export function CharacterOptions({ options, onChange }: CharacterOptionsProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  function change(next: GeneratorOptions): void {
    if (CHARACTER_CLASSES.some((name) => next[name])) onChange(next);
    else showSnackbar(t('generator.keepOne'), 'info');
  }

  return (
    <Section title={t('generator.characters')}>
      {CHARACTER_CLASSES.map((name) => (
        <SettingSwitch
          key={name}
          title={t(`generator.${name}`)}
          value={options[name]}
          onChange={(isOn) => change({ ...options, [name]: isOn })}
        />
      ))}
      <SettingSwitch
        title={t('generator.excludeLookAlikes')}
        description={t('generator.lookAlikes')}
        value={options.excludeLookAlikes}
        onChange={(excludeLookAlikes) => change({ ...options, excludeLookAlikes })}
      />
    </Section>
  );
}
