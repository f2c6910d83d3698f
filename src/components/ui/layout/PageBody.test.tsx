import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { PageBody } from './PageBody';
import { PageScroll } from './PageScroll';
import { renderWithKit } from '../../../../test/renderWithKit';
import { Button } from '../inputs/Button';

const PAGE_HEIGHT = 400;

const scrollView = () => screen.UNSAFE_getAllByType(ScrollView)[0];
const sign = () => screen.queryByTestId('more-below');

function renderPage({ contentHeight, keyboardHeight = 0 }) {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: keyboardHeight > 0, height: keyboardHeight }),
  );
  renderWithKit(<PageBody footer={<Button label="Save" />} />);
  fireEvent(screen.UNSAFE_getByType(PageScroll).parent, 'layout', {
    nativeEvent: { layout: { height: PAGE_HEIGHT } },
  });
  fireEvent(scrollView(), 'contentSizeChange', 300, contentHeight);
}

it('shows that the page continues under its footer', () => {
  renderPage({ contentHeight: 600 });

  expect(sign()).toBeOnTheScreen();
});

it('shows no such sign when the page fits', () => {
  renderPage({ contentHeight: PAGE_HEIGHT });

  expect(sign()).toBeNull();
});

it('takes the sign away at the end of the page', () => {
  renderPage({ contentHeight: 600 });

  fireEvent.scroll(scrollView(), { nativeEvent: { contentOffset: { y: 600 - PAGE_HEIGHT } } });

  expect(sign()).toBeNull();
});

it('shows the sign when the keyboard lifts the footer over a page that would fit', () => {
  renderPage({ contentHeight: PAGE_HEIGHT, keyboardHeight: 260 });

  expect(sign()).toBeOnTheScreen();
});
