import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddFileSheet } from './AddFileSheet';
import { FileOptions } from './FileOptions';
import { FileTile } from './FileTile';
import { Tile } from './Tile';
import type { FileOwner } from '../../actions/editFiles';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import type { LabelledFile } from '../../vault/model/fileRef';
import { Touchable } from '../ui/inputs/Touchable';
import { Row } from '../ui/layout/Row';
import { Icon, type IconComponent } from '../ui/text/Icon';
import { Text } from '../ui/text/Text';
import { FileViewer } from '../viewer/FileViewer';

/** With the Add tile, these fill two rows. More would push an entry's fields off the screen. */
const MAX_UNFOLDED = 5;

/** Any larger, and a long word would be wider than its tile. */
const PROMPT_GROWTH_LIMIT = 1.5;

interface FileStripProps {
  files: LabelledFile[];
  /** Without one, the files can only be opened. */
  owner?: FileOwner;
  /** Offers to add even while there is no file. */
  invites?: boolean;
}

export function FileStrip({ files, owner, invites }: FileStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isAdding, setAdding] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [optionsId, setOptionsId] = useState<string | null>(null);
  const withOptions = files.find(({ id }) => id === optionsId);
  const isFolded = !showsAll && files.length > MAX_UNFOLDED;

  function add(): void {
    setShowsAll(true);
    setAdding(true);
  }

  return (
    <>
      {files.length > 0 && (
        <Row wrap align="stretch" style={styles.strip}>
          {(isFolded ? files.slice(0, MAX_UNFOLDED - 1) : files).map((field) => (
            <FileTile
              key={field.id}
              field={field}
              isCovered={viewedId !== null}
              onPress={() => setViewedId(field.id)}
              onOptions={owner && (() => setOptionsId(field.id))}
            />
          ))}
          {isFolded && (
            <Tile style={styles.centred} onPress={() => setShowsAll(true)}>
              <Prompt icon={Ellipsis} label={t('files.showAll', { number: files.length })} />
            </Tile>
          )}
          {owner && (
            <Tile aria-label={t('files.add')} style={[styles.centred, styles.add]} onPress={add}>
              <Prompt icon={Camera} label={t('common.add')} />
            </Tile>
          )}
        </Row>
      )}
      {files.length === 0 && owner && invites && (
        <Touchable style={[styles.centred, styles.add, styles.invitation]} onPress={add}>
          <Prompt icon={Camera} label={t('files.add')} />
        </Touchable>
      )}

      {viewedId !== null && (
        <FileViewer
          files={files}
          startId={viewedId}
          onClose={() => setViewedId(null)}
          onOptions={owner && (({ id }) => setOptionsId(id))}
        />
      )}
      {owner && withOptions && (
        <FileOptions
          owner={owner}
          field={withOptions}
          files={files}
          onClose={() => setOptionsId(null)}
        />
      )}
      {owner && isAdding && <AddFileSheet owner={owner} onClose={() => setAdding(false)} />}
    </>
  );
}

function Prompt({ icon, label }: { icon: IconComponent; label: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <>
      <Icon icon={icon} color={colors.accent} />
      <Text
        variant="label"
        tone="accent"
        align="center"
        maxFontSizeMultiplier={PROMPT_GROWTH_LIMIT}
      >
        {label}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  strip: { margin: -space.xs },
  centred: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  add: {
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: 'transparent',
  },
  invitation: { flexDirection: 'row', gap: space.sm, padding: space.md },
}));
