import { existsSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type Platform, runExpo } from './expo';

const DEVELOPMENT_FOLDERS = ['/bench/', '/dev/', '/server/', '/test/'];
/** React Native ships no Hermes compiler for Arm Linux. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Content>(folder: string, file: string): Content {
  return JSON.parse(readFileSync(join(folder, file), 'utf8'));
}

function exportRelease(platform: Platform, folder: string): ExportedFiles {
  const options = ['--platform', platform, '--output-dir', folder, '--source-maps'];
  runExpo('expo', ['export', ...options, ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])]);
  type Metadata = { fileMetadata: Record<Platform, ExportedFiles> };
  return readJson<Metadata>(folder, 'metadata.json').fileMetadata[platform];
}

function megabytes(folder: string, files: string[]): string {
  const bytes = files.reduce((sum, file) => sum + statSync(join(folder, file)).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

/** Exports the release and prints its size. Each path is from the project's root, like `/index.ts`. */
export function bundledFiles(platform: Platform): string[] {
  const folder = mkdtempSync(join(tmpdir(), 'innerpocket-export-'));
  const hadExpoFolder = existsSync('.expo');
  try {
    const { bundle, assets } = exportRelease(platform, folder);
    const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
    const assetSize = megabytes(folder, [...new Set(assets.map(({ path }) => path))]);
    console.log(`${platform}: ${megabytes(folder, [bundle])} of ${format}, ${assetSize} of assets`);

    const { sources } = readJson<{ sources: string[] }>(folder, `${bundle}.map`);
    // Were the paths ever written another way, no file would be recognised.
    if (!sources.includes('/index.ts'))
      throw new Error(`The ${platform} source map lacks /index.ts.`);
    return sources;
  } finally {
    rmSync(folder, { recursive: true, force: true });
    // An export always writes its log there.
    if (!hadExpoFolder) rmSync('.expo', { recursive: true, force: true });
  }
}

export function checkDevelopmentFiles(bundled: string[]): string[] {
  return [...new Set(bundled)]
    .filter((path) => DEVELOPMENT_FOLDERS.some((folder) => path.startsWith(folder)))
    .map((path) => `A bundle holds ${path}.`);
}
