import type { DemoEntry } from './demoEntries';

/** The rest of the household, so that the demo vault shows every template. */
export function papers(
  inMonths: (months: number, format: string) => string,
): Omit<DemoEntry, 'daysOld'>[] {
  const dayIn = (months: number): string => inMonths(months, 'YYYY-MM-DD');

  return [
    { title: 'Wheel nut key', template: 'other', values: { secret: 'MG-40417', tags: 'Jonas' } },
    {
      title: 'Savings',
      template: 'bankAccount',
      values: {
        bank: 'Harbour Bank',
        fullName: 'Marta and Jonas Lindqvist',
        accountNumber: 'GB82WEST12345698765432',
        bankCode: '12-34-56',
        tags: 'Marta\nJonas',
      },
    },
    {
      title: 'Elsa’s ID',
      template: 'idCard',
      values: {
        documentNumber: '59204417',
        fullName: 'Elsa Lindqvist',
        birthDate: '2012-03-04',
        expiry: dayIn(40),
        tags: 'Elsa\nTravel',
      },
    },
    {
      title: 'Jonas’s licence',
      template: 'drivingLicence',
      values: {
        documentNumber: 'LINDQ811052J99AB',
        fullName: 'Jonas Lindqvist',
        expiry: dayIn(50),
        classes: 'AM, B',
        tags: 'Jonas',
      },
    },
    {
      title: 'Residence permit',
      template: 'idDocument',
      values: {
        documentNumber: 'RP7730412',
        fullName: 'Jonas Lindqvist',
        issuer: 'Home Office',
        issuedOn: dayIn(-30),
        expiry: dayIn(30),
        tags: 'Jonas',
      },
    },
    {
      title: 'Contents policy',
      template: 'insurance',
      values: {
        issuer: 'Northlight Mutual',
        documentNumber: 'HC-2290-4471',
        fullName: 'Marta Lindqvist',
        phone: '+44 20 7946 0321',
        expiry: dayIn(9),
        tags: 'House',
      },
    },
    {
      title: 'National Insurance',
      template: 'taxNumber',
      values: { documentNumber: 'QQ 12 34 56 C', fullName: 'Marta Lindqvist', tags: 'Marta' },
    },
    {
      title: 'Garage',
      template: 'doorCode',
      values: { doorCode: '73*10#', usedFor: 'Side door', tags: 'House' },
    },
    {
      title: 'Elsa’s SIM',
      template: 'simCard',
      values: { phone: '+44 7700 900412', pin: '6093', puk: '48120735', tags: 'Elsa' },
    },
    {
      title: 'Hardware wallet',
      template: 'cryptoWallet',
      values: {
        // A test vector of BIP 39.
        seedPhrase: 'legal winner thank year wave sausage worth useful legal winner thank yellow',
        pin: '830519',
        tags: 'Jonas',
      },
    },
    {
      title: 'Pension questions',
      template: 'securityQuestions',
      values: {
        account: 'Northlight Pensions',
        question: 'What was your first school?',
        answer: 'copper tulip ladder',
        tags: 'Marta',
      },
    },
    {
      title: 'Library',
      template: 'membership',
      values: {
        issuer: 'Town Library',
        documentNumber: '2004 8817 3350',
        fullName: 'Elsa Lindqvist',
        tags: 'Elsa',
      },
    },
    {
      title: 'Photo editor',
      template: 'softwareLicence',
      values: {
        licenceKey: 'K7QD-92XM-LW4T-8HVC',
        fullName: 'Jonas Lindqvist',
        version: '4',
        tags: 'Jonas',
      },
    },
  ];
}
