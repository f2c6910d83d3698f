import { type ReactNode } from 'react';

import { formatCode } from '../../sync/codes';
import { Card } from '../ui/layout/Card';
import { useIsNarrow } from '../ui/layout/useIsNarrow';
import { QrCode } from '../ui/text/QrCode';
import { SecretText } from '../ui/text/SecretText';

interface CodeCardProps {
  code: string;
  label: string;
  children?: ReactNode;
}

/** A link code or a rescue code, to scan and to read. */
export function CodeCard({ code, label, children }: CodeCardProps): ReactNode {
  // A line that wraps would push the end of the code under the footer.
  const size = useIsNarrow() ? 'medium' : 'large';

  return (
    <Card align="center">
      <SecretText size={size} align="center">
        {formatCode(code)}
      </SecretText>
      <QrCode value={code} label={label} />
      {children}
    </Card>
  );
}
