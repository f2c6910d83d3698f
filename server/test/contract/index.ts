import { describeAccess } from './access';
import { describeBadInput } from './badInput';
import { describeDiagnostics } from './diagnostics';
import { describePairings } from './pairings';
import { describePulling } from './pulling';
import { describePutting } from './putting';

/** What the API must do, whichever store is behind it. */
export function describeContract(store) {
  describeAccess(store);
  describePutting(store);
  describePulling(store);
  describePairings(store);
  describeDiagnostics(store);
  describeBadInput(store);
}
