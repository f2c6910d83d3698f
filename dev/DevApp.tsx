import { type ReactElement, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { controlGroups } from './controls/controlGroups';
import { DevControls } from './controls/DevControls';
import { Notice } from './controls/Notice';
import { DEMO_PASSWORD } from './demoEntries';
import { loadDemoVault } from './demoVault';
import { imitatePhoneViews } from './preview/page';
import type { DevSetup } from './setup';
import { Root } from '../src/Root';

if (Platform.OS === 'web') imitatePhoneViews();

/** The app, with the dev controls over it. */
export function DevApp({ setup }: { setup: DevSetup }): ReactElement {
  const { services, showsControls } = setup;
  const [isLoadingDemo, setIsLoadingDemo] = useState(false);
  // react-native-web mirrors start and end by this property. A phone ignores it.
  const direction = { dir: services.locale.direction() };

  if (isLoadingDemo) return <DemoLoader {...setup} />;
  return (
    <View style={styles.screen} {...direction}>
      <Root services={services} />
      {showsControls && (
        <DevControls listGroups={() => controlGroups(setup, () => setIsLoadingDemo(true))} />
      )}
    </View>
  );
}

/** Takes the app's place, so that nothing else uses the vault while it is replaced. */
function DemoLoader({ billing, services }: DevSetup): ReactElement {
  const [text, setText] = useState(`Loading the demo vault. Its password is:\n${DEMO_PASSWORD}`);

  useEffect(() => {
    // The demo vault holds more than the free plan does.
    billing.subscribe();
    loadDemoVault(services)
      .then(() => services.runtime.restart())
      .catch((error: Error) => setText(`The demo vault did not load: ${error.message}`));
  }, [billing, services]);

  return <Notice text={text} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
