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
  /** A button before the title, which is then set smaller, as on an inner screen. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Turn it off for a list, which gets the whole width and brings its own gutter. */
  scroll?: boolean;
  children: ReactNode;
}

export function TabScreen({
  leading,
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
        {leading}
        <Column grow style={!!leading && styles.afterButton}>
          <Text
            variant={leading ? 'heading' : 'title'}
            style={styles.title}
            maxFontSizeMultiplier={BAR_GROWTH_LIMIT}
          >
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

const useStyles = makeStyles(({ space, type }) => ({
  // An icon button has room around its icon, so less padding puts the icon on the gutter.
  header: { paddingStart: space.lg, paddingEnd: space.sm },
  afterButton: { paddingStart: space.xs },
  // The same for both sizes, so that the page does not jump when the title changes.
  title: { lineHeight: type.title.lineHeight },
  roomy: { paddingVertical: space.md },
}));
