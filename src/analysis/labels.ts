import { fold } from '../vault/fold';

// A hand-made or imported field has no role, so only its label says what it holds.

export const namesPin = namesAnyOf(`pin, pincode, pinnumber, passcode, door code, gate code,
  alarm code, lock code, safe code, combination, geheimzahl, code secret, пін, الرقم السري, 暗証番号`);

/** Security codes and PUKs are handed out, and nobody chooses them. */
export const namesIssuedCode = namesAnyOf(`puk, super pin, cvv, cvc, cvn, csc, ccv, cid,
  security code, verification number, verification code, prüfnummer, kartenprüfnummer, prüfziffer,
  sicherheitscode, cryptogramme, code de sécurité, código de seguridad, código de segurança,
  codice di sicurezza, kod zabezpieczający, κωδικός ασφαλείας, код безпеки, رمز الأمان,
  セキュリティコード`);

export const namesBirthDate = namesAnyOf(`birth, birthdate, birthday, dateofbirth, born, dob,
  geburtsdatum, geburtstag, naissance, nacimiento, nascimento, nascita, urodzenia, γέννησης,
  народження, ميلاد, 生年月日, 誕生日`);

/** A name in Latin letters must stand as a word: "PIN2" names a PIN, and "Shipping" does not. */
function namesAnyOf(list: string): (label: string) => boolean {
  const names = fold(list).split(/,\s+/).join('|').replaceAll(' ', '[ _-]?');
  const pattern = new RegExp(`(?:^|[^a-z])(?:${names})(?![a-z])`);
  return (label) => pattern.test(fold(label));
}
