/** Presses an import's "Choose file", and picks a file with this name and text. */
export async function chooseFile({ page, tap }, name, text) {
  const opened = page.waitForEvent('filechooser');
  await tap('import.pick');
  await (await opened).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
