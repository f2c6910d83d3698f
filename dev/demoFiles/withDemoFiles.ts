import { pdfOf, textPages } from './pdf';
import { drawSpecimenPassport } from './specimenPassport';
import type { App } from '../../src/actions/app';
import { fileField } from '../../src/vault/editing/draftFiles';
import type { Entry } from '../../src/vault/model/entry';

/** Gives the demo vault's "Passport" a photo and a PDF, and leaves any other entry as it is. */
export async function withDemoFiles({ files }: App, entry: Entry): Promise<Entry> {
  if (entry.title !== 'Passport') return entry;

  const valueOf = (role: string): string =>
    entry.fields.find((field) => field.role === role)?.value ?? '';
  const surname = valueOf('surname');
  const givenNames = valueOf('givenNames');
  const photo = await files.stored.add({
    name: 'passport.png',
    type: 'image/png',
    bytes: drawSpecimenPassport({ surname, givenNames, number: valueOf('documentNumber') }),
  });
  const visa = await files.stored.add({
    name: 'visa.pdf',
    type: 'application/pdf',
    bytes: writeVisa(`${givenNames} ${surname}`),
  });

  const added = [fileField('photo', 'Photo page', photo), fileField('visa', 'Visa', visa)].map(
    (field, index) => ({
      ...field,
      order: entry.fields.length + index,
      valueChangedAt: entry.updatedAt,
    }),
  );
  return { ...entry, fields: [...entry.fields, ...added] };
}

function writeVisa(holder: string): Uint8Array {
  return pdfOf(
    textPages([
      ['Specimen visa', `Holder: ${holder}`, 'Country: Utopia', 'Stay: up to 30 days'],
      ['Conditions', 'This document is made up, and is valid nowhere.'],
    ]),
  );
}
