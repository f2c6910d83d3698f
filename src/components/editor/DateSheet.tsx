import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../contexts/AppContext';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { formatDate } from '../../i18n/formatDates';
import { Button } from '../ui/inputs/Button';
import { Sheet } from '../ui/overlays/Sheet';

interface DateSheetProps {
  title: string;
  /** The day or month to start at. Null starts at today. */
  date: string | null;
  onPick: (day: string) => void;
  onClose: () => void;
}

export function DateSheet({ title, date, onPick, onClose }: DateSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { clock, datePicker } = useServices();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [day, setDay] = useState(() => dayjs(date ?? clock.now()).format('YYYY-MM-DD'));

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.edgeToEdge}>
        <datePicker.Calendar
          day={day}
          onChange={setDay}
          accentColor={colors.primary}
          language={i18n.language}
          isDark={isDark}
        />
      </View>
      <Button
        label={t('dates.use')}
        detail={formatDate(day, i18n.language)}
        onPress={() => onPick(day)}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({ edgeToEdge: { marginHorizontal: -space.lg } }));
