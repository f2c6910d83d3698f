import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useStore } from 'zustand';

import { makeEntry } from './entries';
import { makeContent, onEntry } from './files';
import { openVault, PASSWORD, type Running, type VaultOptions } from './stores';
import { settle } from './user';
import type { App } from '../src/actions/app';
import { addFile } from '../src/actions/editFiles';
import { unlockWithPassword } from '../src/actions/unlock';
import { AppShell } from '../src/components/shell/AppShell';
import { FileViewer } from '../src/components/viewer/FileViewer';
import { AppProvider, useApp } from '../src/contexts/AppContext';
import type { FileContent } from '../src/vault/files/storedFiles';
import { fileFields } from '../src/vault/model/entry';
import type { LabelledFile } from '../src/vault/model/fileRef';

interface ViewerOptions extends VaultOptions {
  /** The label of the file to open. */
  start?: string;
  /** Runs before the viewer opens. */
  prepare?: (app: Running, files: LabelledFile[]) => Promise<unknown>;
}

/** The viewer alone, on an entry's files, which are given by label. */
export async function openViewer(
  contents: Record<string, FileContent>,
  options: ViewerOptions = {},
) {
  await cleanupAsync();
  jest.useRealTimers();
  const entry = makeEntry({ title: 'Passport' });
  const earlier = await openVault({ entries: [entry], ...options });
  for (const [label, content] of Object.entries(contents)) {
    await addFile(earlier, onEntry(entry), content, label);
  }
  const files = earlier.vault.getState().entries.flatMap(fileFields);
  await options.prepare?.(earlier, files);
  const { phone } = earlier;
  phone.kill();

  const startId = (files.find(({ label }) => label === options.start) ?? files[0]).id;
  const onClose = jest.fn();
  const onOptions = jest.fn();
  const onStart = jest.fn<void, [App]>();

  function Host() {
    onStart(useApp());
    const [stored] = useStore(useApp().vault, ({ entries }) => entries);
    const [isOpen, setOpen] = useState(true);
    if (!stored || !isOpen) return null;
    return (
      <FileViewer
        files={fileFields(stored)}
        startId={startId}
        onClose={onClose.mockImplementation(() => setOpen(false))}
        onOptions={onOptions}
      />
    );
  }

  jest.useFakeTimers({ now: Date.now() });
  render(
    <AppProvider services={phone.services}>
      <AppShell>
        <Host />
      </AppShell>
    </AppProvider>,
  );
  await settle();
  const [app] = onStart.mock.lastCall;
  await act(() => unlockWithPassword(app, PASSWORD));
  await screen.findAllByRole('button');
  await settle();
  return { app, phone, files, owner: onEntry(entry), onClose, onOptions };
}

export const photo = () => makeContent('photo.jpg', 2048);
export const pdf = (size = 2048) => makeContent('statement.pdf', size, 'application/pdf');

/** The pictures that are decrypted, as they were handed to the phone to draw. */
export const drawnPictures = () => screen.UNSAFE_queryAllByType(Image);

/** Swipes sideways over anything but a picture. A negative distance is to the left. */
export async function swipe(translationX: number) {
  act(() => fireGestureHandler(getByGestureTestId('swipe'), [{ state: State.END, translationX }]));
  await settle();
}
