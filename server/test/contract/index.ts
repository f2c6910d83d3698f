import { describeAccess } from './access';
import { describeBadInput } from './badInput';
import { describeChecksum } from './checksum';
import { describeDiagnostics } from './diagnostics';
import { describeIdleSpaces } from './idleSpaces';
import { describeNewSpaces } from './newSpaces';
import { describePageSize } from './pageSize';
import { describePairings } from './pairings';
import { describePulling } from './pulling';
import { describePutting } from './putting';
import { describeRescues } from './rescues';

/** What the API must do, whichever store is behind it. */
export function describeContract(store) {
  describeAccess(store);
  describePutting(store);
  describePulling(store);
  describePageSize(store);
  describeChecksum(store);
  describePairings(store);
  describeRescues(store);
  describeDiagnostics(store);
  describeNewSpaces(store);
  describeIdleSpaces(store);
  describeBadInput(store);
}
