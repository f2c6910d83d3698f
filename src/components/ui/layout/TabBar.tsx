import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Capsule } from './Capsule';
import { ICON_SIZE, RADIUS } from '../../../constants/layout';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { Touchable } from '../inputs/Touchable';
import { Icon, type IconComponent } from '../text/Icon';

export interface Tab {
  key: string;
  label: string;
  icon: IconComponent;
  selected: boolean;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: readonly Tab[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  /** React Native gives VoiceOver nothing for the tab role, so there it is put into words. */
  function roleInWords(index: number): string | undefined {
    if (Platform.OS !== 'ios') return undefined;
    return t('tabs.position', { position: index + 1, total: tabs.length });
  }

  return (
    <Capsule role="tablist">
      {tabs.map(({ key, label, icon, selected, onPress }, index) => (
        <Touchable
          key={key}
          role="tab"
          aria-label={label}
          aria-selected={selected}
          aria-valuetext={roleInWords(index)}
          onPress={() => onPress()}
          style={[styles.tab, selected && styles.selected]}
        >
          <Icon
            icon={icon}
            size={ICON_SIZE.large}
            color={selected ? colors.onPrimary : colors.muted}
          />
        </Touchable>
      ))}
    </Capsule>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tab: { width: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  selected: { backgroundColor: colors.primary },
}));
