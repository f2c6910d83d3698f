import { type ReactNode, use, useId, useLayoutEffect } from 'react';

import { LayersContext } from './OverlayHost';

/** Draws its children in the OverlayHost for as long as it is mounted. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const layers = use(LayersContext);
  if (!layers) throw new Error('Portal needs an OverlayHost above it');

  useLayoutEffect(() => layers.draw(id, children), [layers, id, children]);
  useLayoutEffect(() => () => layers.remove(id), [layers, id]);

  return null;
}
