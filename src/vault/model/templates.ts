import { CATEGORIES, shownCategory, type Category, type Entry } from './entry';
import type { Role } from './roles';

export const READY_MADE = [
  'passport',
  'idCard',
  'drivingLicence',
  'insurance',
  'taxNumber',
  'bankAccount',
  'doorCode',
  'simCard',
  'cryptoWallet',
  'securityQuestions',
  'membership',
  'softwareLicence',
] as const;

/** Each category is also a plain template of its own name. */
export type TemplateName = Category | (typeof READY_MADE)[number];

export const TEMPLATE_NAMES: TemplateName[] = [...CATEGORIES, ...READY_MADE];

export interface Template {
  category: Category;
  /** The fields that a new entry starts with. */
  roles: Role[];
  /** The fields that "Add field" offers, beside a note and tags. */
  further?: Role[];
  /** The fields that a suggested title is made from. */
  namedBy?: Role[];
}

export const TEMPLATES: Record<TemplateName, Template> = {
  card: {
    category: 'card',
    roles: ['cardNumber', 'cardholder', 'expiry', 'securityCode', 'pin', 'bank', 'lostPhone'],
    namedBy: ['bank'],
  },
  pin: { category: 'pin', roles: ['pin', 'usedFor'], namedBy: ['usedFor'] },
  wifi: {
    category: 'wifi',
    roles: ['wifiName', 'wifiPassword'],
    further: ['wifiSecurity', 'wifiHidden'],
    namedBy: ['wifiName'],
  },
  idDocument: {
    category: 'idDocument',
    roles: ['documentNumber', 'fullName', 'issuer', 'issuedOn', 'expiry'],
    namedBy: ['fullName'],
  },
  recoveryCodes: {
    category: 'recoveryCodes',
    roles: ['account', 'recoveryCodes'],
    further: ['oneTimeKey'],
    namedBy: ['account'],
  },
  note: { category: 'note', roles: ['note'] },
  password: {
    category: 'password',
    roles: ['username', 'password', 'website'],
    further: ['oneTimeKey'],
    namedBy: ['website'],
  },
  other: { category: 'other', roles: ['secret'] },

  passport: {
    category: 'idDocument',
    roles: [
      'documentNumber',
      'surname',
      'givenNames',
      'birthDate',
      'nationality',
      'issuedOn',
      'expiry',
    ],
    further: ['birthPlace', 'issuer', 'sex'],
    namedBy: ['givenNames', 'surname'],
  },
  idCard: {
    category: 'idDocument',
    roles: ['documentNumber', 'fullName', 'birthDate', 'expiry'],
    further: ['personalNumber', 'issuer', 'issuedOn', 'pin', 'puk'],
    namedBy: ['fullName'],
  },
  drivingLicence: {
    category: 'idDocument',
    roles: ['documentNumber', 'fullName', 'expiry', 'classes'],
    further: ['birthDate', 'issuer', 'issuedOn'],
    namedBy: ['fullName'],
  },
  insurance: {
    category: 'idDocument',
    roles: ['issuer', 'documentNumber', 'fullName', 'phone'],
    further: ['groupNumber', 'expiry'],
    namedBy: ['issuer'],
  },
  taxNumber: {
    category: 'idDocument',
    roles: ['documentNumber', 'fullName'],
    further: ['country'],
    namedBy: ['fullName'],
  },
  bankAccount: {
    category: 'other',
    roles: ['bank', 'fullName', 'accountNumber', 'bankCode'],
    further: ['customerNumber', 'pin', 'phone'],
    namedBy: ['bank'],
  },
  doorCode: {
    category: 'pin',
    roles: ['doorCode', 'usedFor'],
    further: ['instructions'],
    namedBy: ['usedFor'],
  },
  simCard: {
    category: 'pin',
    roles: ['phone', 'pin', 'puk'],
    further: ['issuer', 'pin2', 'puk2', 'iccid'],
    namedBy: ['phone'],
  },
  cryptoWallet: {
    category: 'recoveryCodes',
    roles: ['seedPhrase'],
    further: ['passphrase', 'pin', 'walletAddress'],
  },
  securityQuestions: {
    category: 'recoveryCodes',
    roles: ['account', 'question', 'answer', 'question', 'answer'],
    namedBy: ['account'],
  },
  membership: {
    category: 'other',
    roles: ['issuer', 'documentNumber', 'fullName'],
    further: ['pin', 'expiry', 'phone'],
    namedBy: ['issuer'],
  },
  softwareLicence: {
    category: 'other',
    roles: ['licenceKey', 'fullName'],
    further: ['version', 'orderNumber', 'expiry'],
    namedBy: ['fullName'],
  },
};

/** Those that it starts with, then those that it offers. */
export function offeredRoles(name: TemplateName): Role[] {
  const { roles, further = [] } = TEMPLATES[name];
  return [...new Set<Role>([...roles, ...further, 'note'])];
}

export function isCategory(name: TemplateName): name is Category {
  return TEMPLATES[name].category === name;
}

export function storedTemplate(name: TemplateName): { category: Category; template?: string } {
  return { category: TEMPLATES[name].category, template: isCategory(name) ? undefined : name };
}

/** An unknown template shows as its category. So does one whose category an older release changed. */
export function templateOf(entry: Pick<Entry, 'category' | 'template'>): TemplateName {
  const readyMade = READY_MADE.find((name) => name === entry.template);
  return readyMade && TEMPLATES[readyMade].category === entry.category
    ? readyMade
    : shownCategory(entry);
}
