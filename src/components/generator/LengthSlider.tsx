import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { IconButton } from '../ui/inputs/IconButton';
import { Card } from '../ui/layout/Card';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

interface LengthSliderProps {
  label: string;
  length: number;
  min: number;
  max: number;
  onChange: (length: number) => void;
}

export function LengthSlider({ label, length, min, max, onChange }: LengthSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card gap="xs">
      <Row accessible justify="space-between">
        <Text variant="subtitle">{label}</Text>
        <Text variant="subtitle" tone="accent">
          {length}
        </Text>
      </Row>
      <Row gap="md">
        <IconButton
          icon={Minus}
          label={t('generator.shorter')}
          washed
          disabled={length === min}
          onPress={() => onChange(length - 1)}
        />
        <Slider
          accessibilityLabel={label}
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={length}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label={t('generator.longer')}
          washed
          disabled={length === max}
          onPress={() => onChange(length + 1)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET } });
