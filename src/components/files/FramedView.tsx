import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { makeStyles } from '../../contexts/ThemeContext';
import type { Size } from '../../services/pictures';
import { outlineOf, viewfinderIn, type Frame } from '../../vault/files/redrawings';

/** Gives the camera's picture the sensor's shape, and draws the outline of a card or page over it. */
export function FramedView({ frame, children }: { frame: Frame; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const viewfinder = viewfinderIn(room, useWindowDimensions());

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.centred]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={[styles.centred, styles.viewfinder, viewfinder]}>
        {children}
        <View style={[styles.outline, outlineOf(frame, viewfinder)]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  viewfinder: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.quiet },
  outline: {
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    boxShadow: `0 0 0 600px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
