import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';

import type { Hue } from '../../constants/colors';
import type { FileKind } from '../../vault/files/kinds';
import type { IconComponent } from '../ui/text/Icon';

export const FILE_LOOKS: Record<FileKind, { icon: IconComponent; hue: Hue }> = {
  picture: { icon: Image, hue: 'green' },
  pdf: { icon: FileText, hue: 'red' },
  text: { icon: FileText, hue: 'blue' },
  other: { icon: File, hue: 'slate' },
};
