import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser'];

function placesOnPath(): string[] {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return folders.flatMap((folder) => COMMANDS.map((command) => path.join(folder, command)));
}

/** The Chromium that CHROMIUM_PATH names, or else the one on PATH. Exits when there is none. */
export function chromiumPath(): string {
  const named = process.env.CHROMIUM_PATH;
  const found = (named ? [named] : placesOnPath()).find((place) => existsSync(place));
  if (found) return found;

  console.error(
    named
      ? `Chromium was not found: CHROMIUM_PATH names ${named}, which does not exist.`
      : 'Chromium was not found: put it on PATH, or name it in CHROMIUM_PATH.',
  );
  process.exit(1);
}
