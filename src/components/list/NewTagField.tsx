import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/inputs/IconButton';
import { TextField, type TextFieldProps } from '../ui/inputs/TextField';

interface NewTagFieldProps extends Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  onAdd: () => void;
}

export function NewTagField({ onAdd, ...field }: NewTagFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      {...field}
      label={t('tags.new')}
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={onAdd}
      trailing={
        field.value !== '' && (
          <IconButton icon={Plus} tone="accent" label={t('tags.add')} onPress={onAdd} />
        )
      }
    />
  );
}
