import { crashEventOf } from './crashEvent';
import type { Report, UsageEvent } from './report';
import type { Services } from '../services/services';

/** Anonymous usage and crash reports. With the setting off, nothing is sent or queued. */
export interface Diagnostics {
  record(event: UsageEvent): void;
  /** Reports the class and stack frames of what was thrown, and never its message. */
  recordCrash(thrown: unknown): void;
}

export function createDiagnostics(
  { api, config }: Pick<Services, 'api' | 'config'>,
  isEnabled: () => boolean,
): Diagnostics {
  function record(event: Report['event']): void {
    if (!api || !isEnabled()) return;
    const body: Report = { appVersion: config.version, platform: config.platform, event };
    api.send({ method: 'POST', path: '/diagnostics', body }).catch(() => undefined);
  }

  return { record, recordCrash: (thrown) => record(crashEventOf(thrown)) };
}
