import { describeAccess } from './access';
import { describeBadInput } from './badInput';
import { describeChecksum } from './checksum';
import { describeDiagnostics } from './diagnostics';
import { describeFiles } from './files';
import { describeIdleSpaces } from './idleSpaces';
import { describeNewSpaces } from './newSpaces';
import { describePageSize } from './pageSize';
import { describePairings } from './pairings';
import { describePulling } from './pulling';
import { describePutting } from './putting';
import { describeRescues } from './rescues';

/** What the API must do with any store. `setFileUsage` makes a space count as full of files. */
export function describeContract(store, { setFileUsage }) {
  describeAccess(store);
  describePutting(store);
  describePulling(store);
  describePageSize(store);
  describeChecksum(store);
  describeFiles(store, setFileUsage);
  describePairings(store);
  describeRescues(store);
  describeDiagnostics(store);
  describeNewSpaces(store);
  describeIdleSpaces(store);
  describeBadInput(store);
}
