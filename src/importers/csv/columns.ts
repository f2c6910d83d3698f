import { isRoleKey } from '../roles';
import { keys, nameKey, readableLabel } from '../sourceItem';

/** The apps whose files need more than their column names, each with the columns that give it away. */
const APP_COLUMNS = {
  bitwarden: ['loginuri', 'loginusername', 'fields'],
  dashlaneIds: ['type', 'number', 'name', 'issuedate', 'placeofissue'],
  dashlaneLogins: ['username2', 'username3', 'category'],
  dashlanePayments: ['type', 'accountname', 'ccnumber'],
  dashlanePersonal: ['type', 'itemname', 'placeofbirth'],
  keePassXc: ['group', 'title', 'username', 'password', 'url', 'notes'],
  lastPass: ['url', 'extra', 'grouping'],
  nordPass: ['cardholdername', 'cardnumber', 'zipcode', 'fullname'],
  onePassword: ['otpauth', 'favorite', 'archived'],
};
export type App = keyof typeof APP_COLUMNS;

/** What a column holds. A `setting` is the exporting app's own, and means nothing here. */
type Use =
  | 'title'
  | 'note'
  | 'folder'
  | 'tags'
  | 'type'
  | 'favorite'
  | 'changedAt'
  | 'setting'
  | 'fieldLines'
  | 'fieldsJson'
  | 'field';

export interface Column {
  key: string;
  label: string;
  use: Use;
}

export interface Layout {
  app?: App;
  columns: Column[];
}

/** Best first. A title is never hidden, so no column becomes one by its position alone. */
const TITLE_KEYS = keys(`itemname title name item label service site what bank
  titel bezeichnung titre nom título nombre nome titolo tytuł nazwa назва τίτλος όνομα
  العنوان الاسم タイトル 名前`);

/** By a column's key, or by an app and a key where the name is too common to trust elsewhere. */
const USES = new Map<string, Use>([
  ['folder', 'folder'],
  ['tags', 'tags'],
  ['type', 'type'],
  ['category', 'type'],
  ['kind', 'type'],
  ['fav', 'favorite'],
  ['favorite', 'favorite'],
  ['favourite', 'favorite'],
  ['bitwarden collections', 'folder'],
  ['bitwarden fields', 'fieldLines'],
  ['bitwarden reprompt', 'setting'],
  ['dashlaneIds name', 'field'],
  ['dashlaneLogins category', 'folder'],
  ['keePassXc created', 'setting'],
  ['keePassXc group', 'folder'],
  ['keePassXc icon', 'setting'],
  ['keePassXc lastmodified', 'changedAt'],
  ['lastPass extra', 'note'],
  ['lastPass grouping', 'folder'],
  ['nordPass additionalurls', 'fieldsJson'],
  ['nordPass customfields', 'fieldsJson'],
  ['onePassword archived', 'setting'],
]);

export function isKnownColumn(name: string): boolean {
  const key = nameKey(name);
  return TITLE_KEYS.includes(key) || USES.has(key) || isRoleKey(key);
}

export function layoutOf(header: string[]): Layout {
  const present = header.map(nameKey);
  const apps = Object.keys(APP_COLUMNS) as App[];
  const app = apps.find((name) => APP_COLUMNS[name].every((key) => present.includes(key)));
  const titleKey = TITLE_KEYS.find((key) => present.includes(key));

  function findUse(key: string): Use {
    const use = USES.get(`${app} ${key}`) ?? USES.get(key);
    if (use) return use;
    if (key === titleKey) return 'title';
    return isRoleKey(key, 'note') ? 'note' : 'field';
  }

  const isInCapitals = header.every((name) => name === name.toUpperCase());
  const columns = header.map((name) => {
    const key = nameKey(name);
    const words = (isInCapitals ? name.toLowerCase() : name).trim().replace(/\s+/g, ' ');
    return { key, label: readableLabel(words), use: findUse(key) };
  });
  return { app, columns };
}
