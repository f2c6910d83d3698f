import type { DemoEntry } from './demoEntries';

const CODES = ['7c1e-94ab', '30fd-e852', 'b6a9-17c4', '58e2-0d3f', 'e417-ac60', '92db-6f15'];

/** Entries that give the security analysis something to say about PINs and recovery codes. */
export const DEMO_FINDINGS: DemoEntry[] = [
  { title: 'Kitchen tablet', template: 'pin', daysOld: 800, values: { pin: '1111' } },
  // Marta was born on 12 June.
  { title: 'Suitcase', template: 'pin', daysOld: 801, values: { pin: '1206' } },
  // This is also the PIN of her everyday card.
  { title: 'Office', template: 'doorCode', daysOld: 802, values: { doorCode: '4821' } },
  {
    title: 'Cloud storage',
    template: 'recoveryCodes',
    daysOld: 803,
    values: { account: 'jonas@example.com', recoveryCodes: CODES.join('\n') },
    usedCodes: CODES.slice(0, 4),
  },
];
