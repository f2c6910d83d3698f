import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileProblem } from './FileProblem';
import { PdfPassword } from './PdfPassword';
import { SandboxPage, type PageHandle } from './SandboxPage';
import { makeStyles } from '../../contexts/ThemeContext';
import type { FromPage } from '../../sandbox/messages';
import { Badge } from '../ui/feedback/Badge';
import { Loading } from '../ui/feedback/Loading';
import { Notice } from '../ui/feedback/Notice';
import { Column } from '../ui/layout/Column';

type Status = 'opening' | 'needsPassword' | 'opened' | 'undecodable' | 'failed';

interface PdfViewProps {
  bytes: Uint8Array;
  onZoom: (isZoomed: boolean) => void;
}

export function PdfView({ bytes, onZoom }: PdfViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = useRef<PageHandle>(null);
  const [status, setStatus] = useState<Status>('opening');
  const [wasWrong, setWasWrong] = useState(false);
  const [place, setPlace] = useState({ page: 1, pages: 1 });
  const [isIncomplete, setIncomplete] = useState(false);

  function receive(message: FromPage): void {
    switch (message.type) {
      case 'place':
        setPlace(message);
        return onZoom(message.isZoomed);
      case 'pageUndecodable':
        return setIncomplete(true);
      case 'needsPassword':
        setWasWrong(message.wasWrong);
        return setStatus(message.type);
      case 'opened':
      case 'undecodable':
      case 'failed':
        return setStatus(message.type);
    }
  }

  function tryPassword(password: string): void {
    setWasWrong(false);
    page.current?.post({ type: 'password', password });
  }

  if (status === 'undecodable') return <FileProblem problem={status} />;
  if (status === 'failed')
    return <FileProblem problem={status} onRetry={() => setStatus('opening')} />;
  return (
    <Column grow>
      {isIncomplete && (
        <Column style={styles.notice}>
          <Notice announced tone="warning" message={t('viewer.pdf.incomplete')} />
        </Column>
      )}
      <Column grow collapsable={false} aria-hidden={status !== 'opened'}>
        <SandboxPage
          ref={page}
          name="pdf"
          getFile={async () => ({ bytes, type: 'application/pdf' })}
          onMessage={receive}
        />
      </Column>
      {status === 'opened' && place.pages > 1 && (
        <Column style={styles.place}>
          <Badge label={t('viewer.pdf.page', { number: place.page, total: place.pages })} />
        </Column>
      )}
      {status !== 'opened' && (
        <Column style={StyleSheet.absoluteFill}>
          {status === 'opening' ? (
            <Loading />
          ) : (
            <PdfPassword wasWrong={wasWrong} onSubmit={tryPassword} />
          )}
        </Column>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ space }) => ({
  notice: { padding: space.sm },
  place: { position: 'absolute', bottom: space.md, alignSelf: 'center', pointerEvents: 'none' },
}));
