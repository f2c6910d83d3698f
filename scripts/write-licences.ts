import { writeFileSync } from 'node:fs';

import { listLicences } from './licences';

writeFileSync('src/components/about/licences.json', `${JSON.stringify(listLicences(), null, 2)}\n`);
