import type { ComponentType, Ref } from 'react';

export type PageName = 'pdf' | 'stamp';

export interface FrameHandle {
  postMessage(text: string): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  html: string;
  onMessage(text: string): void;
  /** The page did not load, or the system has ended its process. */
  onFailure(): void;
}

/** Runs the app's own web pages, from `src/sandbox`, away from the network and the disk. */
export interface Sandbox {
  /** Gives the page's HTML. */
  readPage(name: PageName): Promise<string>;
  /** Fills its parent. */
  Frame: ComponentType<FrameProps>;
}
