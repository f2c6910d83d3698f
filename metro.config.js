const { getDefaultConfig } = require('expo/metro-config');
const { execFileSync } = require('node:child_process');

// Every build and dev server loads this file, so none can have missing or outdated pages.
execFileSync(process.execPath, ['--import', 'tsx', 'scripts/write-pages.ts'], { cwd: __dirname });

const config = getDefaultConfig(__dirname);

// With inline requires a module is evaluated at its first use, not where it is imported. So the
// camera, the importers and the common-password list cost nothing before the Unlock screen.
// That holds only for named imports: a default import is evaluated with the file that has it.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
