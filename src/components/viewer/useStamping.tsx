import { useEffect, useRef, useState, type ReactNode } from 'react';

import { SandboxPage, type PageHandle } from './SandboxPage';
import { stampablePicture } from '../../actions/sendCopy';
import { useApp } from '../../contexts/AppContext';
import type { FromPage } from '../../sandbox/messages';
import type { FileContent } from '../../vault/files/storedFiles';

interface Stamping {
  status: 'opening' | 'opened' | 'failed';
  /** Drawn by the very page that makes the copy, so it must be shown. It fills its parent. */
  preview: ReactNode;
  /** A new JPEG, with the stamp in its pixels. */
  flatten(): Promise<FileContent>;
  retry(): void;
}

export function useStamping(picture: FileContent, text: string): Stamping {
  const app = useApp();
  const { crypto, locale } = app.services;
  const direction = locale.direction();
  const page = useRef<PageHandle>(null);
  const request = useRef<{ resolve(base64: string): void; reject(error: Error): void }>(null);
  const [status, setStatus] = useState<Stamping['status']>('opening');

  useEffect(() => {
    if (status === 'opened') page.current?.post({ type: 'preview', stamp: { text, direction } });
  }, [direction, status, text]);

  function receive(message: FromPage): void {
    if (message.type === 'opened') {
      setStatus('opened');
    } else if (message.type === 'flattened') {
      request.current?.resolve(message.base64);
    } else {
      setStatus('failed');
      request.current?.reject(new Error('The picture could not be stamped'));
    }
  }

  async function flatten(): Promise<FileContent> {
    const base64 = await new Promise<string>((resolve, reject) => {
      request.current = { resolve, reject };
      page.current?.post({ type: 'flatten', stamp: { text, direction } });
    });
    return { name: picture.name, type: 'image/jpeg', bytes: crypto.fromBase64(base64) };
  }

  const preview = status !== 'failed' && (
    <SandboxPage
      ref={page}
      name="stamp"
      getFile={() => stampablePicture(app, picture)}
      onMessage={receive}
    />
  );
  return { status, preview, flatten, retry: () => setStatus('opening') };
}
