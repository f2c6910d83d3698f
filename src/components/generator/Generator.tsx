import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CharacterOptions } from './CharacterOptions';
import { LengthSlider } from './LengthSlider';
import { useServices, useApp } from '../../contexts/AppContext';
import {
  DEFAULT_GENERATOR_OPTIONS,
  generatePassword,
  type GeneratorOptions,
} from '../../passwords/generator';
import { StrengthMeter } from '../passwords/StrengthMeter';
import { Button } from '../ui/inputs/Button';
import { Card } from '../ui/layout/Card';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import type { IconComponent } from '../ui/text/Icon';
import { SecretText } from '../ui/text/SecretText';

interface GeneratorProps {
  initialOptions?: GeneratorOptions;
  /** What the main button does with the value: copy it, or insert it into a field. */
  action: { label: string; icon: IconComponent; onUse(value: string): void };
}

/** The value lives only in this component, so it goes when the vault locks. */
export function Generator({
  initialOptions = DEFAULT_GENERATOR_OPTIONS,
  action,
}: GeneratorProps): ReactNode {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { diagnostics } = useApp();
  const [options, setOptions] = useState(initialOptions);
  const [value, setValue] = useState(() => generatePassword(crypto, options));

  function generate(next: GeneratorOptions): void {
    setOptions(next);
    setValue(generatePassword(crypto, next));
  }

  function handOver(): void {
    diagnostics.record({ name: 'generate' });
    action.onUse(value);
  }

  return (
    <Column gap="lg">
      <Card gap="lg">
        <SecretText size="large">{value}</SecretText>
        <StrengthMeter value={value} />
        <Row wrap gap="sm">
          <Button
            label={t('generator.generate')}
            icon={RefreshCw}
            variant="secondary"
            style={styles.button}
            onPress={() => generate(options)}
          />
          <Button
            label={action.label}
            icon={action.icon}
            style={styles.button}
            onPress={handOver}
          />
        </Row>
      </Card>
      <LengthSlider
        length={options.length}
        onChange={(length) => generate({ ...options, length })}
      />
      <CharacterOptions options={options} onChange={generate} />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
