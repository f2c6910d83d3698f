// Writes what the Licences screen shows. Run it with `npm run licences`.
import { checkLicences, toCatalogue, writeCatalogue } from './licences/catalogue';
import { listLibraries } from './licences/libraries';
import { bundledFiles } from './release/bundle';
import { PLATFORMS } from './release/expo';
import { linkedPackages } from './release/nativeModules';

const libraries = listLibraries([
  ...PLATFORMS.flatMap(bundledFiles),
  ...PLATFORMS.flatMap(linkedPackages),
]);
const catalogue = toCatalogue(libraries);

const problems = checkLicences(libraries, catalogue);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
writeCatalogue(catalogue);
