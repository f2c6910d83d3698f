import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationsOffDialog } from './NotificationsOffDialog';
import { enableReminders, onFirstExpirySaved } from '../../actions/reminders';
import { MAX_WIDTH } from '../../constants/layout';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../contexts/ThemeContext';
import { useIsEntryInView } from '../../hooks/useIsEntryInView';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../ui/feedback/Notice';
import { useSnackbar } from '../ui/feedback/Snackbar';
import { Column } from '../ui/layout/Column';

/** Stands below the screens and not over them, so that it covers nothing of the saved entry. */
export function ReminderOffer(): ReactNode {
  const app = useApp();
  const isEnabled = useSetting('remindersEnabled');
  const [entryId, setEntryId] = useState<string>();
  useEffect(() => onFirstExpirySaved(app, setEntryId), [app]);

  if (!entryId || isEnabled) return null;
  return <Offer entryId={entryId} onClose={() => setEntryId(undefined)} />;
}

function Offer({ entryId, onClose }: { entryId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const styles = useStyles();
  const homeBar = useSafeAreaInsets().bottom;
  const showSnackbar = useSnackbar();
  const isEntryInView = useIsEntryInView(entryId);
  const [isRefused, setRefused] = useState(false);

  const accept = useTask(async () => {
    if (!(await enableReminders(app))) return setRefused(true);
    onClose();
    showSnackbar(t('reminders.turnedOn'));
  });

  if (!isEntryInView) return null;
  return (
    <Column style={[styles.dock, { paddingBottom: homeBar }]}>
      <Column style={styles.readable}>
        <Notice
          announced
          message={t('reminders.offer')}
          action={{ label: t('reminders.accept'), onPress: accept.run }}
          onDismiss={onClose}
        />
      </Column>
      {isRefused && <NotificationsOffDialog onClose={() => setRefused(false)} />}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  dock: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.page },
  readable: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.content,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
