import type { ReactNode } from 'react';

import { Column } from './Column';
import { Header } from './Header';
import { Page } from './Page';
import { PageBody, type PageBodyProps } from './PageBody';
import { Row } from './Row';
import { BAR_GROWTH_LIMIT } from '../../../constants/typography';
import { BackButton } from '../inputs/BackButton';
import { OverlayTitle } from '../overlays/OverlayTitle';
import { Text } from '../text/Text';

interface ScreenProps extends PageBodyProps {
  title: string;
  /** For a screen in an `Overlay`, whose title must take a screen reader's focus. */
  inOverlay?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

/** A screen that opens on top of the tabs. */
export function Screen({ title, inOverlay, onBack, actions, ...body }: ScreenProps): ReactNode {
  const Title = inOverlay ? OverlayTitle : Text;

  return (
    <Page>
      <Header gap="md">
        {onBack && <BackButton washed onPress={onBack} />}
        <Column grow>
          <Title variant="heading" numberOfLines={3} maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
            {title}
          </Title>
        </Column>
        {!!actions && <Row>{actions}</Row>}
      </Header>
      <PageBody {...body} />
    </Page>
  );
}
