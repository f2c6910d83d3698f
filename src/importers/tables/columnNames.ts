import { isRoleKey } from '../roles';
import { keys, nameKey, readableLabel } from '../sourceItem';

const TITLE = keys(
  'itemname title titel bezeichnung titre título titolo tytuł назва τίτλος العنوان タイトル',
);

/** These head an entry's title as often as its holder's name. */
const NAME = keys('name nom nombre nome nazwa імя όνομα الاسم 名前 名称');

/** Best first. */
export const TITLE_KEYS = [...TITLE, ...NAME];

const SUBJECT = keys(`item entry label service site website app what whatfor usedfor purpose
  description thing account accountname bank card cardname device place where location company
  provider system door lock locker room
  was wofür dienst konto karte beschreibung quoi compte banque carte libellé qué servicio
  sitio cuenta banco tarjeta descripción cosa servizio sito banca carta descrizione serviço conta
  cartão descrição usługa serwis karta opis що сервіс сайт банк картка опис υπηρεσία λογαριασμός
  τράπεζα κάρτα περιγραφή الخدمة الحساب البنك البطاقة الوصف サービス サービス名 項目 用途 銀行`);

const SORTING = new Map<string, 'tags' | 'type' | 'favorite'>([
  ...keys(`tags tag folder group ordner gruppe dossier étiquettes carpeta etiquetas cartella pasta
    tagi теги ετικέτες الوسوم タグ`).map((key) => [key, 'tags'] as const),
  ...keys(`type category kind typ kategorie catégorie tipo categoría categoria kategoria тип
    категорія τύπος κατηγορία النوع الفئة 種類`).map((key) => [key, 'type'] as const),
  ...keys('fav favorite favourite').map((key) => [key, 'favorite'] as const),
]);

/** Words that column names are made of, beside those that give a column its use. */
const OTHER_WORDS = keys(`who whose person digits no nr id value details memorable word
  info hint date updated question answer security passwords pins wer wem nummer qui numéro quién
  número chi numero quem kto numer хто номер αριθμός الرقم 番号 código codice kod код الرمز`);

const SMALL_WORD = /^(?:the|my|our|of|on|or|and|is|it|for|&)$/i;

const KNOWN = new Set([...TITLE_KEYS, ...SUBJECT, ...SORTING.keys(), ...OTHER_WORDS]);

const SECRET_WORDS = /\b(?:pins?|puk|pw|pwd|pass|cvv|cvc|keys?|combo|words?|value|answer)\b/;
const SECRET_STEMS = keys(`passw passphrase code secret digits combina memorable
  geheim kennwort kombi passe
  contraseña clave código senha segre codice hasło kod пароль код пін κωδικ مرور رمز سري パスワード 暗証`);

const LONGEST_KNOWN_NAME = 60;

/** "What for?" and "Card #" lose their marks too. */
export function columnKey(name: string): string {
  return nameKey(
    name
      .trim()
      .replace(/(\S) ?#$/, '$1 number')
      .replace(/\?$/, ''),
  );
}

export function labelsOf(header: string[]): string[] {
  const isInCapitals = header.every((name) => name === name.toUpperCase());
  return header.map((cell) => {
    const name = cell.trim().replace(/\s+/g, ' ');
    return readableLabel(isInCapitals ? name.toLowerCase() : name);
  });
}

export function isColumnName(cell: string): boolean {
  const isKnown = (name: string): boolean =>
    KNOWN.has(columnKey(name)) || isRoleKey(columnKey(name));
  if (cell.length > LONGEST_KNOWN_NAME) return false;
  const words = cell
    .trim()
    .split(/[\s/]+/)
    .filter((word) => !SMALL_WORD.test(word));
  return isKnown(cell) || (words.length > 0 && words.every(isKnown));
}

export function namesTitle(name: string): boolean {
  return TITLE.includes(columnKey(name));
}

export function namesTitleOrName(name: string): boolean {
  return TITLE_KEYS.includes(columnKey(name));
}

/** Whether the column says what each row is about, as "Service" and "Bank" do. */
export function namesSubject(name: string): boolean {
  return namesTitleOrName(name) || SUBJECT.includes(columnKey(name));
}

export function namesSecret(name: string): boolean {
  const text = name.toLowerCase();
  return SECRET_WORDS.test(text) || SECRET_STEMS.some((stem) => text.includes(stem));
}

export function sortingNamed(name: string): 'tags' | 'type' | 'favorite' | undefined {
  return SORTING.get(columnKey(name));
}
