import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { StepProgress } from './StepProgress';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { BrandRow } from '../brand/BrandRow';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { BackButton } from '../ui/inputs/BackButton';
import { Column } from '../ui/layout/Column';
import { Page } from '../ui/layout/Page';
import { PageBody } from '../ui/layout/PageBody';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

interface StepScreenProps {
  /** Counted from 1. */
  step: number;
  steps: number;
  title: string;
  message?: string;
  onBack?: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export type StepPlace = Pick<StepScreenProps, 'step' | 'steps' | 'onBack'>;

/** One step of a guided task: setting up, linking a device or importing. */
export function StepScreen({
  step,
  steps,
  title,
  message,
  onBack,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const styles = useStyles();
  // Only the way into the app introduces it. A task inside needs the room.
  const isInsideApp = useStore(
    useApp().session,
    ({ phase, isNew }) => phase === 'unlocked' && !isNew,
  );
  const progress = <StepProgress step={step} steps={steps} />;
  useAnnouncement(title);

  // The key starts each step scrolled to the top, and fades it in.
  return (
    <Page>
      <PageBody key={step} footer={footer}>
        <Row gap="xs" style={onBack && styles.withBack}>
          {onBack && <BackButton onPress={onBack} />}
          <Column grow>{isInsideApp ? progress : <BrandRow />}</Column>
        </Row>
        {!isInsideApp && progress}
        <Column gap="sm">
          <Text variant={isInsideApp ? 'title' : 'display'}>{title}</Text>
          {!!message && <Text tone="secondary">{message}</Text>}
        </Column>
        {children}
      </PageBody>
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Puts the chevron itself on the gutter.
  withBack: { marginStart: -space.md },
}));
