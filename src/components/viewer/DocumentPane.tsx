import { useState, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FileProblem } from './FileProblem';
import { PdfView } from './PdfView';
import { TextView } from './TextView';
import { useTheme } from '../../contexts/ThemeContext';
import { kindOf } from '../../vault/files/kinds';
import type { FileRef } from '../../vault/model/fileRef';
import type { Loaded } from '../files/useFromFile';
import { Loading } from '../ui/feedback/Loading';
import { Column } from '../ui/layout/Column';

/** Whichever way a finger first moves this far decides between scrolling and swiping. */
const DECIDING_DISTANCE = 10;
const SWIPE_DISTANCE = 50;

interface DocumentPaneProps {
  file: FileRef;
  content: Loaded | 'undecodable';
  onStep: (by: -1 | 1) => void;
}

/** A PDF, a text, or why a file is not shown. A sideways swipe goes on to the next file. */
export function DocumentPane({ file, content, onStep }: DocumentPaneProps): ReactNode {
  const { isRtl } = useTheme();
  const [isZoomed, setZoomed] = useState(false);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-DECIDING_DISTANCE, DECIDING_DISTANCE])
    .failOffsetY([-DECIDING_DISTANCE, DECIDING_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isFinished) => {
      const forward = isRtl ? translationX : -translationX;
      if (isFinished && Math.abs(forward) >= SWIPE_DISTANCE) onStep(forward > 0 ? 1 : -1);
    });

  function draw(): ReactNode {
    if (content === 'loading') return <Loading />;
    if (typeof content === 'string') return <FileProblem problem={content} />;
    if (content.length === 0) return <FileProblem problem="empty" />;
    if (kindOf(file) === 'pdf') return <PdfView bytes={content} onZoom={setZoomed} />;
    if (kindOf(file) === 'text') return <TextView bytes={content} />;
    return <FileProblem problem="otherKind" />;
  }

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Column grow collapsable={false}>
        {draw()}
      </Column>
    </GestureDetector>
  );
}
