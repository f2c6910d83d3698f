import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PALETTES } from '../../../constants/colors';
import { makeStyles } from '../../../contexts/ThemeContext';
import { qrModules } from '../../../lib/qrModules';
import { useIsSideways } from '../layout/useIsSideways';

interface QrCodeProps {
  value: string;
  label: string;
}

function drawCode(value: string): { size: number; path: string } {
  const rows = qrModules(value);
  const squares = rows.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size: rows.length, path: squares.join('') };
}

/** Dark on white in every theme, since not every scanner reads an inverted code. */
export function QrCode({ value, label }: QrCodeProps): ReactNode {
  const styles = useStyles();
  const isSideways = useIsSideways();
  const { size, path } = useMemo(() => drawCode(value), [value]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[styles.paper, isSideways && styles.low]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={PALETTES.light.text} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ radius, isTablet }) => ({
  paper: {
    alignSelf: 'center',
    width: isTablet ? 320 : 248,
    aspectRatio: 1,
    borderRadius: radius.card,
    backgroundColor: PALETTES.light.surface,
  },
  low: { width: 216 },
}));
