import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListPlus from 'lucide-react-native/icons/list-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingStep } from './OnboardingStep';
import { PocketArt } from './PocketArt';
import { WelcomeActions } from './WelcomeActions';
import { BenefitRow } from '../steps/BenefitRow';

const PANELS = [
  {
    name: 'lock',
    icons: { first: KeyRound, second: CloudOff },
    cards: ['pin', 'password', 'card'],
  },
  {
    name: 'data',
    icons: { first: CreditCard, second: ListPlus },
    cards: ['card', 'idDocument', 'wifi'],
  },
  {
    name: 'backups',
    icons: { first: FileLock, second: RefreshCw },
    cards: ['note', 'recoveryCodes', 'other'],
  },
] as const;

const BENEFITS = ['first', 'second'] as const;

export function WelcomePanels(): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const { name, icons, cards } = PANELS[index] ?? PANELS[0];

  return (
    <OnboardingStep
      step={index + 1}
      title={t(`welcome.${name}.title`)}
      message={t(`welcome.${name}.message`)}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={
        <WelcomeActions
          onNext={index < PANELS.length - 1 ? () => setIndex(index + 1) : undefined}
        />
      }
    >
      {BENEFITS.map((benefit) => (
        <BenefitRow
          key={benefit}
          icon={icons[benefit]}
          title={t(`welcome.${name}.${benefit}.title`)}
          message={t(`welcome.${name}.${benefit}.message`)}
        />
      ))}
      <PocketArt cards={cards} />
    </OnboardingStep>
  );
}
