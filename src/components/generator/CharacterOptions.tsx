import AtSign from 'lucide-react-native/icons/at-sign';
import Binary from 'lucide-react-native/icons/binary';
import CaseLower from 'lucide-react-native/icons/case-lower';
import CaseUpper from 'lucide-react-native/icons/case-upper';
import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { alphabetOf, CHARACTER_CLASSES, type GeneratorOptions } from '../../passwords/generator';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { SettingSwitch } from '../ui/inputs/SettingSwitch';
import { Section } from '../ui/layout/Section';

const LOOKS = {
  upper: { icon: CaseUpper, hue: 'blue', description: 'A–Z' },
  lower: { icon: CaseLower, hue: 'teal', description: 'a–z' },
  digits: { icon: Binary, hue: 'violet', description: '0123456789' },
  symbols: { icon: AtSign, hue: 'pink' },
} as const;

interface CharacterOptionsProps {
  options: GeneratorOptions;
  onChange: (options: GeneratorOptions) => void;
}

export function CharacterOptions({ options, onChange }: CharacterOptionsProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const symbols = [...alphabetOf('symbols', options)].join(' ');

  function change(next: GeneratorOptions): void {
    if (CHARACTER_CLASSES.some((name) => next[name])) onChange(next);
    else showSnackbar(t('generator.keepOne'), 'info');
  }

  return (
    <Section title={t('generator.characters')}>
      {CHARACTER_CLASSES.map((name) => (
        <SettingSwitch
          key={name}
          {...LOOKS[name]}
          description={name === 'symbols' ? symbols : LOOKS[name].description}
          title={t(`generator.${name}`)}
          value={options[name]}
          onChange={(isOn) => change({ ...options, [name]: isOn })}
        />
      ))}
      <SettingSwitch
        icon={EqualNot}
        hue="amber"
        title={t('generator.excludeLookAlikes')}
        description={t('generator.lookAlikes')}
        value={options.excludeLookAlikes}
        onChange={(excludeLookAlikes) => change({ ...options, excludeLookAlikes })}
      />
    </Section>
  );
}
