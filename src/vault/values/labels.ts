import { fold } from '../fold';

// A hand-made or imported field has no role, so only its label says what it holds.

/** Latin, Greek and Cyrillic. Arabic joins its article to a word, and Japanese has no spaces. */
const SPACED_LETTER = '[a-z\u0370-\u052f]';

export const namesPin = namesAnyOf(`pin, pincode, pinnumber, passcode, door code, gate code,
  alarm code, lock code, safe code, combination, geheimzahl, geheimnummer, karten pin, tür code,
  tuer code, code secret, code confidentiel, digicode, code porte, senha do cartão, código da porta,
  número secreto, código secreto, código de la puerta, codice segreto, codice porta, kod do drzwi,
  kod do domofonu, πιν, κωδικός πόρτας, пін, пін код, код домофона, код домофону, код дверей,
  الرقم السري, الرمز السري, رقم سري, رمز سري, رمز الباب,
  暗証番号, 解錠番号, パスコード`);

/** Security codes and PUKs are handed out, and nobody chooses them. */
export const namesIssuedCode = namesAnyOf(`puk, super pin, cvv, cvc, cvn, csc, ccv, cid,
  security code, verification number, verification code, prüfnummer, kartenprüfnummer, prüfziffer,
  sicherheitscode, cryptogramme, code de sécurité, código de seguridad, código de segurança,
  codice di sicurezza, kod zabezpieczający, κωδικός ασφαλείας, код безпеки, رمز الأمان,
  セキュリティコード`);

export const namesBirthDate = namesAnyOf(`birth, birthdate, birthday, dateofbirth, born, dob,
  geburtsdatum, geburtstag, naissance, nacimiento, nascimento, nascita, urodzenia, γέννησης,
  народження, ميلاد, 生年月日, 誕生日`);

export const namesExpiry = namesAnyOf(`expiry, expiry date, expires, expiration, expiration date,
  valid until, valid thru, valid to, ablaufdatum, gültig bis, fin de validité, vencimiento,
  caducidad, validade, scadenza, data ważności, termin ważności, λήξη, λήξης, термін дії,
  انتهاء, 有効期限`);

/** A name in spaced letters must stand as a word: "PIN2" names a PIN, and "Shipping" does not. */
function namesAnyOf(list: string): (label: string) => boolean {
  const names = fold(list).split(/,\s+/).join('|').replaceAll(' ', '[ _-]?');
  const pattern = new RegExp(`(?<!${SPACED_LETTER})(?:${names})(?!${SPACED_LETTER})`);
  return (label) => pattern.test(fold(label));
}
