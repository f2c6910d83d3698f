import { createContext, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Layer } from './Layer';

interface Layers {
  /** A new layer goes on top. A known one keeps its place. */
  draw(id: string, content: ReactNode): void;
  remove(id: string): void;
}

export const LayersContext = createContext<Layers | null>(null);

/**
 * Draws dialogs and sheets over the app but inside its root view, because a native modal would
 * escape the app-switcher cover. They see only the providers that stand above this host.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [contents, setContents] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const layers = useMemo<Layers>(
    () => ({
      draw: (id, content) => setContents((current) => new Map(current).set(id, content)),
      remove: (id) => setContents((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );

  return (
    <LayersContext value={layers}>
      <GestureHandlerRootView style={styles.fill}>
        <Layer isCovered={contents.size > 0} style={styles.fill}>
          {children}
        </Layer>
        {[...contents].map(([id, content], index) => (
          <Layer key={id} isCovered={index < contents.size - 1} style={StyleSheet.absoluteFill}>
            {content}
          </Layer>
        ))}
      </GestureHandlerRootView>
    </LayersContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
