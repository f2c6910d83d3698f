import { render, screen } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FadeIn } from './FadeIn';

it('is transparent in its first commit, which comes before its animation', () => {
  const view = createRef();
  const opacities = [];
  const noteOpacity = () => opacities.push(StyleSheet.flatten(view.current.props.style).opacity);

  render(
    <Profiler id="fade" onRender={noteOpacity}>
      <FadeIn ref={view} />
    </Profiler>,
  );

  expect(opacities[0]).toBe(0);
});

it('ends up visible even if its animation never runs', () => {
  render(
    <FadeIn>
      <Text>Saved</Text>
    </FadeIn>,
  );

  expect(screen.getByText('Saved')).toBeVisible();
});
