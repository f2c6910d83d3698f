import en from './locales/en.json';
import backup from './parts/backup.json';
import history from './parts/history.json';
import importers from './parts/importers.json';
import plan from './parts/plan.json';
import sync from './parts/sync.json';

export const english = { ...en, ...backup, ...history, ...importers, ...plan, ...sync };
