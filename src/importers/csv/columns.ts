import { fieldsInJson, fieldsInLines } from './packedFields';
import { fromUnixSeconds, parseTime } from '../formats/times';
import { isRoleKey } from '../roles';
import { nameKey, sourceField } from '../sourceItem';
import { labelsOf, TITLE_KEYS } from '../tables/columnNames';
import type { CellReader, Column } from '../tables/rowItem';

/** The apps whose files need more than their column names, each with the columns that give it away. */
const APP_COLUMNS = {
  bitwarden: ['loginuri', 'loginusername', 'fields'],
  dashlaneIds: ['type', 'number', 'name', 'issuedate', 'placeofissue'],
  dashlaneLogins: ['username2', 'username3', 'category'],
  dashlanePayments: ['type', 'accountname', 'ccnumber'],
  dashlanePersonal: ['type', 'itemname', 'placeofbirth'],
  firefox: ['url', 'httprealm', 'formactionorigin', 'guid'],
  keePassXc: ['group', 'title', 'username', 'password', 'url', 'notes'],
  lastPass: ['url', 'extra', 'grouping'],
  myki: ['nickname', 'status', 'additionalinfo'],
  nordPass: ['cardholdername', 'cardnumber', 'zipcode', 'fullname'],
  onePassword: ['otpauth', 'favorite', 'archived'],
  protonPass: ['type', 'name', 'totp', 'createtime', 'modifytime'],
  roboForm: ['name', 'url', 'matchurl', 'login'],
};

/** These names are common in people's own tables too, so only the whole header counts. */
const WHOLE_HEADERS = new Map<string, App>([
  ['name,url,username,password', 'browser'],
  ['name,url,username,password,note', 'browser'],
  ['Title,URL,Username,Password,Notes,OTPAuth', 'browser'],
  ['title,note', 'dashlaneNotes'],
  ['title,note,category', 'dashlaneNotes'],
  ['Account,Login Name,Password,Web Site,Comments', 'keePass1'],
  ['nickname,status,content', 'myki'],
  ['Name,Url,Login,Pwd,Note,Folder', 'roboForm'],
  ['Name,Url,Login,Pwd,Note,Folder,Rf_fields', 'roboForm'],
]);

export type App = keyof typeof APP_COLUMNS | 'browser' | 'dashlaneNotes' | 'keePass1';

export interface Layout {
  app: App;
  columns: Column[];
}

/** A setting is the exporting app's own, and means nothing here. */
const setting: CellReader = () => {};

function time(name: 'createdAt' | 'changedAt', parse: (cell: string) => number): CellReader {
  return (item, { value }) => {
    item[name] = parse(value);
  };
}

/** For a column whose own name would give it no role. */
function fieldNamed(label: string): CellReader {
  return (item, { value }) => item.fields.push(sourceField(label, value));
}

const mykiStatus: CellReader = (item, cell) => {
  if (!/^(?:active|archived)$/i.test(cell.value)) item.fields.push(cell);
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
  ['dashlaneNotes category', 'folder'],
  ['firefox formactionorigin', setting],
  ['firefox guid', setting],
  ['firefox httprealm', setting],
  ['firefox timecreated', time('createdAt', Number)],
  ['firefox timelastused', setting],
  ['firefox timepasswordchanged', time('changedAt', Number)],
  ['keePass1 account', 'title'],
  ['keePassXc created', time('createdAt', parseTime)],
  ['keePassXc group', 'folder'],
  ['keePassXc icon', setting],
  ['keePassXc lastmodified', time('changedAt', parseTime)],
  ['lastPass extra', 'note'],
  ['lastPass grouping', 'folder'],
  ['myki additionalinfo', 'note'],
  ['myki authtoken', fieldNamed('TOTP')],
  ['myki cardname', fieldNamed('Cardholder')],
  ['myki content', 'note'],
  ['myki idcountry', fieldNamed('Issuing country')],
  ['myki idexpirationdate', fieldNamed('Expiry')],
  ['myki idissuancedate', fieldNamed('Issued on')],
  ['myki idname', fieldNamed('Full name')],
  ['myki idtype', 'type'],
  ['myki nickname', 'title'],
  ['myki status', mykiStatus],
  ['myki title', 'field'],
  ['myki twofactorsecret', fieldNamed('TOTP')],
  ['myki twofasecret', fieldNamed('TOTP')],
  ['nordPass additionalurls', fieldsJson],
  ['nordPass customfields', fieldsJson],
  ['onePassword archived', setting],
  ['protonPass createtime', time('createdAt', fromUnixSeconds)],
  ['protonPass modifytime', time('changedAt', fromUnixSeconds)],
  ['protonPass vault', 'folder'],
]);

function appOf(header: string[]): App | undefined {
  const app = WHOLE_HEADERS.get(header.join());
  if (app) return app;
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

  const labels = labelsOf(header);
  const columns = present.map((key, at) => ({ key, label: labels[at] ?? '', use: findUse(key) }));
  return { app, columns };
}
