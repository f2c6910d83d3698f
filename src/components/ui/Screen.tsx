import type { ReactNode } from 'react';

import { BackButton } from './BackButton';
import { Column } from './Column';
import { Divider } from './Divider';
import { Page } from './Page';
import { PageBody, type PageBodyProps } from './PageBody';
import { Row } from './Row';
import { Text } from './Text';
import { TOUCH_TARGET } from '../../constants/layout';
import { makeStyles } from '../../contexts/ThemeContext';

interface ScreenProps extends PageBodyProps {
  title: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** A screen that opens on top of the tabs. */
export function Screen({ title, onBack, actions, ...body }: ScreenProps): ReactNode {
  const styles = useStyles();

  return (
    <Page>
      <Row gap="md" style={styles.header}>
        {onBack && <BackButton washed onPress={onBack} />}
        <Column grow>
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
        </Column>
        {!!actions && <Row>{actions}</Row>}
      </Row>
      <Divider />
      <PageBody {...body} />
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: {
    minHeight: TOUCH_TARGET + 2 * space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
