import { type ReactNode, useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { moveReaderTo } from './moveReaderTo';
import { Text, type TextProps } from '../text/Text';

/** The title of a dialog or sheet. It takes the screen reader's focus when it appears. */
export function OverlayTitle(props: TextProps): ReactNode {
  const title = useRef<NativeText>(null);

  useEffect(() => moveReaderTo(title), []);

  return <Text ref={title} variant="heading" {...props} />;
}
