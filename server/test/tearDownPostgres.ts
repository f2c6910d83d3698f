export default async function tearDownPostgres() {
  await globalThis.throwawaySchema.drop();
}
