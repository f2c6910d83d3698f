import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

/** A message from the dev entry, in place of the app. */
export function Notice({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.screen}>
      <Text role="alert" selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: 'black' },
  text: { color: 'white', fontSize: 16, textAlign: 'center' },
});
