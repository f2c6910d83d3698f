import type { ReactNode } from 'react';

import { Column } from './Column';
import { Header } from './Header';
import { Page } from './Page';
import { PageScroll } from './PageScroll';
import { Row } from './Row';
import { useIsSideways } from './useIsSideways';
import { useTabBarClearance } from './useTabBarClearance';
import { BAR_GROWTH_LIMIT } from '../../../constants/typography';
import { makeStyles } from '../../../contexts/ThemeContext';
import { Text } from '../text/Text';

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
  const isSideways = useIsSideways();

  return (
    <Page>
      <Header gap="sm" style={[styles.header, !isSideways && styles.roomy]}>
        <Column grow>
          <Text variant="title" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
            {title}
          </Text>
          {!!subtitle && !isSideways && (
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={BAR_GROWTH_LIMIT}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Row>{actions}</Row>
      </Header>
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
  header: { paddingStart: space.lg, paddingEnd: space.sm },
  roomy: { paddingVertical: space.md },
}));
