import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { Notice } from './controls/Notice';
import { DevApp } from './DevApp';
import type { DevSetup } from './setup';

/** Only one of the two is loaded, because the phone's libraries cannot run in a browser. */
async function loadSetup(): Promise<DevSetup> {
  const { createSetup } =
    Platform.OS === 'web' ? await import('./previewSetup') : await import('./phoneSetup');
  return createSetup();
}

function DevEntry(): ReactNode {
  const [setup, setSetup] = useState<DevSetup>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    loadSetup().then(setSetup, setFailure);
  }, []);

  if (failure) return <Notice text={failure.message} />;
  return setup && <DevApp setup={setup} />;
}

registerRootComponent(DevEntry);
