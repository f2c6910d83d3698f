import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueInput, type ValueInputProps } from './ValueInput';
import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { isWifiOption, WIFI_CHOICES, wifiChoiceOf } from '../../vault/values/wifiOptions';
import { Chip } from '../ui/inputs/Chip';
import { ChipWrap } from '../ui/inputs/ChipWrap';
import { Column } from '../ui/layout/Column';
import { Row } from '../ui/layout/Row';
import { Text } from '../ui/text/Text';

/** A network's security type, or whether it is hidden, as a choice of chips. */
export function WifiOptionInput(props: ValueInputProps): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { editor } = useApp();
  const { id, label, kind, role, value, hidden } = props.field;
  const chosen = wifiChoiceOf(props.field);
  // Decided once, so that the input does not turn into chips in the middle of a word.
  const [holdsOtherText] = useState(value !== '' && !chosen);

  if (!isWifiOption(role) || kind !== 'text' || hidden || holdsOtherText)
    return <ValueInput {...props} />;

  return (
    <Column gap="xxs">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Row align="flex-start" style={{ paddingEnd: space.xxs }}>
        <ChipWrap grow role="group" aria-label={label}>
          {WIFI_CHOICES[role].map((choice) => (
            <Chip
              key={choice}
              label={t(`wifi.choices.${choice}`)}
              selected={choice === chosen}
              onPress={() => choice !== chosen && editor.changeField(id, { value: choice })}
            />
          ))}
        </ChipWrap>
        {props.children}
      </Row>
    </Column>
  );
}
