import { fieldsInJson, fieldsInLines } from './packedFields';
import { isRoleKey } from '../roles';
import { keys, nameKey, readableLabel } from '../sourceItem';
import type { CellReader, Column } from '../tables/rowItem';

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

/** These names are common in people's own tables too, so only the whole header counts. */
const BROWSER_HEADERS = [
  'name,url,username,password',
  'name,url,username,password,note',
  'Title,URL,Username,Password,Notes,OTPAuth',
];

export type App = keyof typeof APP_COLUMNS | 'browser';

export interface Layout {
  app: App;
  columns: Column[];
}

/** Best first. A title is never hidden, so no column becomes one by its position alone. */
const TITLE_KEYS = keys(`itemname title name item label service site what bank
  titel bezeichnung titre nom título nombre nome titolo tytuł nazwa назва τίτλος όνομα
  العنوان الاسم タイトル 名前`);

/** A setting is the exporting app's own, and means nothing here. */
const setting: CellReader = () => {};

const changedAt: CellReader = (item, { value }) => {
  item.changedAt = Date.parse(value);
};

const fieldLines: CellReader = (item, { value }) => {
  item.fields = item.fields.concat(fieldsInLines(value, ': '));
};

const fieldsJson: CellReader = (item, cell) => {
  item.fields = item.fields.concat(fieldsInJson(cell));
};

/** By a column's key, or by an app and a key where the name is too common to trust elsewhere. */
const USES = new Map<string, Column['use']>([
  ['folder', 'folder'],
  ['tags', 'tags'],
  ['type', 'type'],
  ['category', 'type'],
  ['kind', 'type'],
  ['fav', 'favorite'],
  ['favorite', 'favorite'],
  ['favourite', 'favorite'],
  ['bitwarden collections', 'folder'],
  ['bitwarden fields', fieldLines],
  ['bitwarden reprompt', setting],
  ['dashlaneIds name', 'field'],
  ['dashlaneLogins category', 'folder'],
  ['keePassXc created', setting],
  ['keePassXc group', 'folder'],
  ['keePassXc icon', setting],
  ['keePassXc lastmodified', changedAt],
  ['lastPass extra', 'note'],
  ['lastPass grouping', 'folder'],
  ['nordPass additionalurls', fieldsJson],
  ['nordPass customfields', fieldsJson],
  ['onePassword archived', setting],
]);

function appOf(header: string[]): App | undefined {
  if (BROWSER_HEADERS.includes(header.join())) return 'browser';
  const present = header.map(nameKey);
  const apps = Object.keys(APP_COLUMNS) as (keyof typeof APP_COLUMNS)[];
  return apps.find((name) => APP_COLUMNS[name].every((key) => present.includes(key)));
}

export function layoutOf(header: string[]): Layout | null {
  const app = appOf(header);
  if (!app) return null;
  const present = header.map(nameKey);
  const titleKey = TITLE_KEYS.find((key) => present.includes(key));

  function findUse(key: string): Column['use'] {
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
