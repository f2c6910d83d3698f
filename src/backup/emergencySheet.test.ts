import { emergencySheetHtml } from './emergencySheet';
import { createI18n } from '../i18n/i18n';
import { ENGLISH } from '../i18n/languages';
import { matchLanguage } from '../i18n/matchLanguage';

it('declares the language and its direction', () => {
  const html = emergencySheetHtml(createI18n().t, matchLanguage(['ar']));
  expect(html).toContain('<html lang="ar" dir="rtl">');
});

it('names the Welcome screen’s button in the steps', () => {
  expect(emergencySheetHtml(createI18n().t, ENGLISH)).toContain('tap “Restore from backup”');
});

it('shows what a backup’s file and folder are called', () => {
  const html = emergencySheetHtml(createI18n().t, ENGLISH);
  expect(html).toMatch(/innerpocket-2026-01-31\.zip.*innerpocket-backups-/);
});

it('shows markup in a translation as text', () => {
  const i18n = createI18n();
  i18n.addResource('de', 'translation', 'emergencySheet.title', '<b>A & B</b>');

  const html = emergencySheetHtml(i18n.getFixedT('de'), matchLanguage(['de']));

  expect(html).toContain('<h1>&#60;b&#62;A &#38; B&#60;/b&#62;</h1>');
});
