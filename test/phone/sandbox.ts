import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { FromPage, Stamp, ToPage } from '../../src/sandbox/messages';
import type { FrameProps, Sandbox } from '../../src/services/sandbox';

/** A page that is on the screen. The real ones are tested in test/browser. */
export interface StandInPage {
  file: Buffer;
  mediaType?: string;
  /** What its preview shows. */
  stamp?: Stamp;
  tell(message: FromPage): void;
  /** The system ends its process. */
  crash(): void;
}

export interface StandInSandbox extends Sandbox {
  /** By name. */
  pages: Map<string, StandInPage>;
  pdfPassword: string | null;
  canDecode: boolean;
  crashesOnFlatten: boolean;
}

export function createSandbox(): StandInSandbox {
  function answer(page: StandInPage, message: ToPage): void {
    switch (message.type) {
      case 'piece':
        page.file = Buffer.concat([page.file, Buffer.from(message.base64, 'base64')]);
        return;
      case 'open':
        page.mediaType = message.mediaType;
        if (sandbox.pdfPassword) return page.tell({ type: 'needsPassword', wasWrong: false });
        return page.tell({ type: sandbox.canDecode ? 'opened' : 'undecodable' });
      case 'password':
        if (message.password === sandbox.pdfPassword) return page.tell({ type: 'opened' });
        return page.tell({ type: 'needsPassword', wasWrong: true });
      case 'preview':
        page.stamp = message.stamp;
        return;
      case 'flatten': {
        if (sandbox.crashesOnFlatten) return page.crash();
        const copy = Buffer.from(`stamped: ${message.stamp.text}`);
        return page.tell({ type: 'flattened', base64: copy.toString('base64') });
      }
    }
  }

  function Frame({ ref, html: name, onMessage, onFailure }: FrameProps): null {
    const tell = useEffectEvent((message: FromPage) => onMessage(JSON.stringify(message)));
    const crash = useEffectEvent(onFailure);

    useImperativeHandle(ref, () => ({
      postMessage(text) {
        const page = sandbox.pages.get(name);
        if (page) answer(page, JSON.parse(text));
      },
    }));
    useEffect(() => {
      sandbox.pages.set(name, { file: Buffer.alloc(0), tell, crash });
      tell({ type: 'ready' });
      return () => void sandbox.pages.delete(name);
    }, [name]);
    return null;
  }

  const sandbox: StandInSandbox = {
    pages: new Map(),
    pdfPassword: null,
    canDecode: true,
    crashesOnFlatten: false,
    readPage: async (name) => name,
    Frame,
  };
  return sandbox;
}
