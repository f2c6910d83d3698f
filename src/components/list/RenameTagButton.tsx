import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RenameTagDialog } from './RenameTagDialog';
import { shortTag } from './shortTag';
import { Button } from '../ui/inputs/Button';
import { Row } from '../ui/layout/Row';

export function RenameTagButton({ tag }: { tag: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <Row>
      <Button
        icon={Pencil}
        label={t('tags.renameTitle', { tag: shortTag(tag) })}
        variant="text"
        size="small"
        onPress={() => setOpen(true)}
      />
      {isOpen && <RenameTagDialog tag={tag} onClose={() => setOpen(false)} />}
    </Row>
  );
}
