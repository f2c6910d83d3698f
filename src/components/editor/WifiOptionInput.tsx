import type { ReactNode } from 'react';

import { ValueInput, type ValueInputProps } from './ValueInput';

export function WifiOptionInput(props: ValueInputProps): ReactNode {
  return <ValueInput {...props} />;
}
