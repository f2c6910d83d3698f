import { createFakeSyncServer } from '../test/fakeSyncServer';

createFakeSyncServer()
  .app.listen({ host: process.env.HOST, port: Number(process.env.PORT) })
  .catch((error: Error) => {
    console.error(`The sync API could not start: ${error.message}`);
    process.exit(1);
  });
