import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { ViewfinderProps } from '../../src/services/scanner';

/** Stands for the camera: what is typed here, followed by Enter, counts as a scanned code. */
export function TypedViewfinder({ onScan }: ViewfinderProps): ReactElement {
  return (
    <View style={styles.viewfinder}>
      <TextInput
        aria-label="Text of the QR code"
        placeholder="Text of the QR code"
        placeholderTextColor="#555555"
        onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: 'black' },
  input: { padding: 12, borderRadius: 8, backgroundColor: 'white', color: 'black' },
});
