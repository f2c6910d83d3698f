import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApp } from '../../contexts/AppContext';
import { useTheme } from '../../contexts/ThemeContext';
import { CATEGORIES } from '../../vault/model/entry';
import { CATEGORY_LOOKS } from '../entry/categories';
import { Chip } from '../ui/inputs/Chip';
import { Row } from '../ui/layout/Row';
import { Section } from '../ui/layout/Section';

export function TemplateRow(): ReactNode {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { editor } = useApp();
  const chosen = useStore(editor, ({ draft }) => draft?.category);

  return (
    <Section title={t('editor.category')}>
      <Row wrap style={{ columnGap: space.sm }}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categories.${category}`)}
            icon={CATEGORY_LOOKS[category].icon}
            selected={category === chosen}
            onPress={() => editor.setCategory(category)}
          />
        ))}
      </Row>
    </Section>
  );
}
