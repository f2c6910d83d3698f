import { createThrowawaySchema } from './throwawaySchema';
import { migrate } from '../src/postgres/migrate';

export default async function setUpPostgres() {
  const schema = await createThrowawaySchema().catch((error) => {
    // Jest would bury this line under a stack trace.
    console.error(error.message);
    process.exit(1);
  });
  await migrate(schema.url);
  globalThis.throwawaySchema = schema;
  process.env.THROWAWAY_DATABASE_URL = schema.url;
}
