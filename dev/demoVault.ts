import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { DEMO_PASSWORD, demoEntries, type DemoEntry } from './demoEntries';
import { withDemoFiles } from './demoFiles/withDemoFiles';
import { DEMO_FINDINGS } from './demoFindings';
import { createApp } from '../src/actions/app';
import { createVault } from '../src/actions/createVault';
import { startApp } from '../src/actions/lifecycle';
import { randomId } from '../src/security/randomId';
import type { Services } from '../src/services/services';
import type { Entry } from '../src/vault/model/entry';
import { isRole, ROLES } from '../src/vault/model/roles';
import { storedTemplate, TEMPLATES } from '../src/vault/model/templates';
import { roleLabel } from '../src/vault/model/templateWords';
import { createDatabase } from '../src/vault/storage/database';
import { VaultTransaction } from '../src/vault/storage/transaction';

/** Replaces this device's vault with one that shows every feature. Restart the app afterwards. */
export async function loadDemoVault(services: Services): Promise<void> {
  await emptyDatabase(services);
  const app = createApp(services);
  await startApp(app);
  await app.settings.update({ diagnosticsEnabled: true });

  const now = services.clock.now();
  await createVault(app, DEMO_PASSWORD, async ({ sql, vault }) => {
    for (const demo of [...demoEntries(now), ...DEMO_FINDINGS]) {
      const id = randomId(services.crypto);
      const changedAt = dayjs(now).subtract(demo.daysOld, 'day').toDate();
      const transaction = new VaultTransaction(sql, vault, changedAt);
      const earlier = { ...demo, daysOld: 400, values: { ...demo.values, ...demo.earlierValues } };
      if (demo.earlierValues) await transaction.save(toEntry(id, earlier, now, app.t));
      await transaction.save(await withDemoFiles(app, toEntry(id, demo, now, app.t)));
      if (demo.isDeleted) await transaction.remove(id);
    }
  });
}

/** The file itself cannot be removed, because the app that was running still has it open. */
async function emptyDatabase({ databases }: Services): Promise<void> {
  const database = createDatabase(databases);
  await database.write(async (sql) => {
    const tables = await sql.all<{ name: string }>(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    for (const { name } of tables) await sql.exec(`DELETE FROM ${name}`);
  });
  await database.close();
}

function toEntry(id: string, demo: DemoEntry, now: Date, t: TFunction): Entry {
  const { title, template, favorite, color } = demo;
  const time = dayjs(now).subtract(demo.daysOld, 'day').toISOString();
  const roles = new Set([...TEMPLATES[template].roles, ...Object.keys(demo.values).filter(isRole)]);
  const fields = [...roles].map((role, order) => ({
    id: role,
    label: roleLabel(t, template, role),
    value: demo.values[role] ?? '',
    role,
    order,
    valueChangedAt: time,
    usedCodes: role === 'recoveryCodes' ? demo.usedCodes : undefined,
    ...ROLES[role],
  }));
  return {
    id,
    title,
    ...storedTemplate(template),
    favorite,
    color,
    fields,
    createdAt: time,
    updatedAt: time,
    deleted: false,
    revision: 1,
  };
}
