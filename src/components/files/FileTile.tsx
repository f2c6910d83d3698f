import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILE_LOOKS } from './fileLooks';
import { Picture } from './Picture';
import { Tile } from './Tile';
import { useFromFile } from './useFromFile';
import type { App } from '../../actions/app';
import { wash } from '../../constants/colors';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { kindOf } from '../../vault/files/kinds';
import { redrawnType } from '../../vault/files/redrawings';
import type { FileRef, LabelledFile } from '../../vault/model/fileRef';
import { Column } from '../ui/layout/Column';
import { Icon } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';

const PROBLEM_LOOKS = {
  notArrived: { icon: CloudDownload, hue: 'slate' },
  damaged: { icon: FileX, hue: 'amber' },
} as const;

interface FileTileProps {
  field: LabelledFile;
  /** By the viewer. The tile looks again afterwards, since opening a file can show it to be damaged. */
  isCovered: boolean;
  onPress: () => void;
  onOptions?: () => void;
}

async function openThumbnail(
  { session, thumbnails }: App,
  file: FileRef,
): Promise<Uint8Array | null> {
  return thumbnails.open(file, session.vault().key);
}

export function FileTile({ field, isCovered, onPress, onOptions }: FileTileProps): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const styles = useStyles();
  const { file, label } = field;
  const thumbnail = useFromFile(file, openThumbnail, { isPaused: isCovered });
  const problem = thumbnail === 'notArrived' || thumbnail === 'damaged' ? thumbnail : undefined;
  const { icon, hue } = problem ? PROBLEM_LOOKS[problem] : FILE_LOOKS[kindOf(file)];

  return (
    <Tile
      aria-label={t('files.open', { label })}
      aria-valuetext={problem && t(`files.${problem}`)}
      longPressLabel={t('files.options')}
      onPress={() => onPress()}
      onLongPress={onOptions}
    >
      <Column style={[styles.preview, { backgroundColor: wash(hues[hue]) }]}>
        {typeof thumbnail === 'string' || thumbnail.length === 0 ? (
          <Icon icon={icon} size={28} color={hues[hue]} />
        ) : (
          <Picture
            bytes={thumbnail}
            type={redrawnType(file.type)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Column>
      <Column style={styles.words}>
        <Text variant="caption" tone="secondary" align="center" numberOfLines={2}>
          {label}
        </Text>
        {problem && (
          <Text variant="caption" tone="warning" align="center">
            {t(`files.${problem}`)}
          </Text>
        )}
      </Column>
    </Tile>
  );
}

const useStyles = makeStyles(({ space }) => ({
  preview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.sm },
  words: { padding: space.xs },
}));
