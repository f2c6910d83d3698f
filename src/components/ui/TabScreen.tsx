import type { ReactNode } from 'react';

import { Column } from './Column';
import { Divider } from './Divider';
import { Page } from './Page';
import { PageScroll } from './PageScroll';
import { Row } from './Row';
import { Text } from './Text';
import { useTabBarClearance } from './useTabBarClearance';
import { makeStyles } from '../../contexts/ThemeContext';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Turn it off for a list, which gets the whole width and brings its own gutter. */
  scroll?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  scroll = true,
  children,
}: TabScreenProps): ReactNode {
  const styles = useStyles();
  const clearance = useTabBarClearance();

  return (
    <Page>
      <Row gap="sm" style={styles.header}>
        <Column grow>
          <Text variant="title">{title}</Text>
          {!!subtitle && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </Column>
        <Row>{actions}</Row>
      </Row>
      <Divider />
      {scroll ? (
        <PageScroll bottomInset={clearance}>{children}</PageScroll>
      ) : (
        <Column grow>{children}</Column>
      )}
    </Page>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // An icon button has room around its icon, so less padding puts the icon on the gutter.
  header: { paddingStart: space.lg, paddingEnd: space.sm, paddingVertical: space.md },
}));
