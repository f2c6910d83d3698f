import type { ReactNode } from 'react';

import { Column } from './Column';
import { Header } from './Header';
import { Page } from './Page';
import { PageBody, type PageBodyProps } from './PageBody';
import { Row } from './Row';
import { BAR_GROWTH_LIMIT } from '../../../constants/typography';
import { BackButton } from '../inputs/BackButton';
import { Text } from '../text/Text';

interface ScreenProps extends PageBodyProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** A screen that opens on top of the tabs. */
export function Screen({ title, onBack, actions, ...body }: ScreenProps): ReactNode {
  return (
    <Page>
      <Header gap="md">
        {onBack && <BackButton washed onPress={onBack} />}
        <Column grow>
          <Text variant="heading" numberOfLines={3} maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
            {title}
          </Text>
        </Column>
        {!!actions && <Row>{actions}</Row>}
      </Header>
      <PageBody {...body} />
    </Page>
  );
}
