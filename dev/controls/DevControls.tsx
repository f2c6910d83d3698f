import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { Control, ControlGroup } from './controlGroups';

/** A handle in the screen's margin, and the panel that it opens. Any control closes the panel. */
export function DevControls({ listGroups }: { listGroups: () => ControlGroup[] }): ReactElement {
  const [groups, setGroups] = useState<ControlGroup[] | null>(null);
  const open = (): void => setGroups(listGroups());
  const close = (): void => setGroups(null);

  if (!groups) {
    return (
      <Pressable role="button" aria-label="Dev controls" onPress={open} style={styles.handle}>
        <View style={styles.grip} />
      </Pressable>
    );
  }

  return (
    <View style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label="Close dev controls"
        onPress={close}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        role="dialog"
        aria-label="Dev controls"
        style={styles.panel}
        contentContainerStyle={styles.groups}
      >
        {groups.map(({ title, note, controls }) => (
          <View key={title} style={styles.group}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            {note && (
              <Text selectable style={styles.text}>
                {note}
              </Text>
            )}
            <View style={styles.controls}>
              {controls.map((control) => (
                <ControlButton key={control.label} control={control} onDone={close} />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

interface ControlButtonProps {
  control: Control;
  onDone(): void;
}

function ControlButton({ control, onDone }: ControlButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-selected={control.isChosen}
      onPress={() => {
        control.run();
        onDone();
      }}
      style={({ pressed }) => [styles.button, (control.isChosen || pressed) && styles.chosen]}
    >
      <Text style={styles.text}>{control.label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', end: 0, top: '40%', width: 12, height: 44, padding: 4 },
  grip: { flex: 1, borderRadius: 2, backgroundColor: '#80808099' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 60,
    backgroundColor: '#00000080',
  },
  panel: { flexGrow: 0, borderRadius: 12, backgroundColor: '#1C1C1E' },
  groups: { gap: 16, padding: 12 },
  group: { gap: 6 },
  title: { color: 'white', fontSize: 15, fontWeight: 'bold' },
  text: { color: 'white', fontSize: 13 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: '#3A3A3C',
  },
  chosen: { backgroundColor: '#166534' },
});
