import dayjs from 'dayjs';

import { papers } from './demoPapers';
import { type Entry } from '../src/vault/model/entry';
import type { Role } from '../src/vault/model/roles';
import type { TemplateName } from '../src/vault/model/templates';

export const DEMO_PASSWORD = 'demo-password';

export interface DemoEntry extends Pick<Entry, 'title' | 'favorite' | 'color'> {
  template: TemplateName;
  daysOld: number;
  values: Partial<Record<Role, string>>;
  usedCodes?: string[];
  /** Values that it had before, for "Earlier versions". */
  earlierValues?: Partial<Record<Role, string>>;
  isDeleted?: boolean;
}

const CODES = [
  '4829 1057',
  '7310 9462',
  '0584 2276',
  '9157 3308',
  '2643 8815',
  '6701 4529',
  '3398 0741',
  '8026 5193',
  '1475 6680',
  '5932 7014',
];

/** Invented people, and the card numbers that payment networks publish for testing. */
export function demoEntries(now: Date): DemoEntry[] {
  const inMonths = (months: number, format: string): string =>
    dayjs(now).add(months, 'month').format(format);

  return [
    {
      title: 'Everyday card',
      template: 'card',
      color: 'teal',
      favorite: true,
      daysOld: 1,
      values: {
        cardNumber: '4242424242424242',
        cardholder: 'Marta Lindqvist',
        expiry: inMonths(31, 'YYYY-MM'),
        securityCode: '318',
        pin: '4821',
        bank: 'Harbour Bank',
        lostPhone: '+44 20 7946 0100',
        tags: 'Marta',
      },
    },
    {
      title: 'Passport',
      template: 'passport',
      daysOld: 3,
      values: {
        documentNumber: 'AA4820917',
        surname: 'Lindqvist',
        givenNames: 'Marta',
        birthDate: '1984-06-12',
        nationality: 'Swedish',
        tags: 'Marta\nTravel',
        issuedOn: inMonths(-56, 'YYYY-MM-DD'),
        expiry: inMonths(4, 'YYYY-MM-DD'),
      },
    },
    {
      title: 'Home Wi-Fi',
      template: 'wifi',
      favorite: true,
      daysOld: 6,
      values: { wifiName: 'Birch House', wifiPassword: 'otter-Mango-47-quilt', tags: 'House' },
      earlierValues: { wifiPassword: 'birchhouse2019' },
    },
    {
      title: 'Mail recovery codes',
      template: 'recoveryCodes',
      daysOld: 12,
      values: {
        account: 'marta@example.com',
        recoveryCodes: CODES.join('\n'),
        oneTimeKey: 'JBSWY3DPEHPK3PXP',
      },
      usedCodes: CODES.slice(0, 3),
    },
    {
      title: 'Bike lock',
      template: 'pin',
      daysOld: 20,
      values: { pin: '0742', usedFor: 'The blue city bike' },
    },
    {
      title: 'Summer house',
      template: 'note',
      daysOld: 45,
      values: {
        note: [
          '# Arriving',
          'The spare key is in the woodshed, on the beam above the door.',
          '1. Turn the water on under the kitchen sink',
          '2. The alarm is 58*21#, then OK',
          '',
          '# Leaving',
          '- [x] Empty the fridge',
          '- [ ] Drain the pipes',
        ].join('\n'),
      },
    },
    {
      title: 'Telephone banking',
      template: 'password',
      daysOld: 90,
      values: { username: 'mlindqvist', password: 'marta1984' },
    },
    {
      title: 'Router admin',
      template: 'password',
      daysOld: 500,
      values: { username: 'admin', password: 'otter-Mango-47-quilt' },
    },
    {
      title: 'Travel card',
      template: 'card',
      color: 'violet',
      daysOld: 700,
      values: {
        cardNumber: '378282246310005',
        cardholder: 'Marta Lindqvist',
        expiry: inMonths(-2, 'YYYY-MM'),
        securityCode: '7094',
      },
    },
    {
      title: 'Gym locker',
      template: 'pin',
      daysOld: 4,
      values: { pin: '5590' },
      isDeleted: true,
    },
    ...papers(inMonths).map((paper, index) => ({ ...paper, daysOld: 710 + index })),
  ];
}
