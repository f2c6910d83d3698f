import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import * as v from 'valibot';

import { useServices } from '../../contexts/AppContext';
import { forEachInSlices } from '../../lib/slices';
import { fromPageSchema, type FromPage, type ToPage } from '../../sandbox/messages';
import type { FrameHandle, PageName } from '../../services/sandbox';
import type { FileContent } from '../../vault/files/storedFiles';

/** A multiple of three, so that no piece but the last ends in base64's padding. */
const PIECE_BYTES = 3 * 2 ** 17;

export interface PageHandle {
  post(message: ToPage): void;
}

interface SandboxPageProps {
  ref: Ref<PageHandle>;
  name: PageName;
  getFile: () => Promise<Pick<FileContent, 'bytes' | 'type'>>;
  /** Any failure on the way arrives as the message `failed`. */
  onMessage: (message: FromPage) => void;
}

/** Shows one of the app's web pages, and hands it a file. That goes from memory to memory. */
export function SandboxPage({ ref, name, getFile, onMessage }: SandboxPageProps): ReactNode {
  const { crypto, sandbox } = useServices();
  const frame = useRef<FrameHandle>(null);
  const [html, setHtml] = useState<string>();
  const post = (message: ToPage): void => frame.current?.postMessage(JSON.stringify(message));
  const fail = (): void => onMessage({ type: 'failed' });

  useImperativeHandle(ref, () => ({ post }));
  const onUnreadable = useEffectEvent(fail);
  useEffect(() => {
    sandbox.readPage(name).then(setHtml, () => onUnreadable());
  }, [name, sandbox]);

  async function postFile(): Promise<void> {
    const { bytes, type } = await getFile();
    const length = Math.ceil(bytes.length / PIECE_BYTES);
    const starts = Array.from({ length }, (_, index) => index * PIECE_BYTES);
    await forEachInSlices(starts, (start) =>
      post({ type: 'piece', base64: crypto.toBase64(bytes.slice(start, start + PIECE_BYTES)) }),
    );
    post({ type: 'open', mediaType: type });
  }

  function receive(text: string): void {
    const { success, output } = v.safeParse(fromPageSchema, text);
    if (!success) fail();
    else if (output.type === 'ready') postFile().catch(fail);
    else onMessage(output);
  }

  if (html === undefined) return null;
  return <sandbox.Frame ref={frame} html={html} onMessage={receive} onFailure={fail} />;
}
