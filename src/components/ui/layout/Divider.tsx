import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { makeStyles } from '../../../contexts/ThemeContext';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
