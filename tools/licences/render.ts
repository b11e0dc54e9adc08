import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MODULES_DIRECTORY, readBundledLicences, readLicence, type Licence } from './packages';
import {
  APP_DIRECTORY,
  exportReleaseBundles,
  readJsonFile,
  REPOSITORY_DIRECTORY,
} from './release-export';

const TOOLS_DIRECTORY = join(REPOSITORY_DIRECTORY, 'tools');
const FONT_LICENCE_FILE_BY_SCOPE: Record<string, string> = {
  '@expo-google-fonts': 'LICENSE_FONT',
  '@fontsource': 'LICENSE',
};

async function readFontLicences(): Promise<Licence[]> {
  const { devDependencies } = await readJsonFile(join(TOOLS_DIRECTORY, 'package.json'));
  const licences: Licence[] = [];
  for (const packageName of Object.keys(devDependencies)) {
    const [scope] = packageName.split('/');
    const fileName = FONT_LICENCE_FILE_BY_SCOPE[scope];
    if (!fileName) continue;
    const directory = join(MODULES_DIRECTORY, packageName);
    const { family } = await readJsonFile(join(directory, 'metadata.json'));
    licences.push(await readLicence(family, 'OFL-1.1', join(directory, fileName)));
  }
  return licences;
}

const licences = [
  ...(await readFontLicences()),
  await readLicence('Ionicons', 'MIT', join(TOOLS_DIRECTORY, 'licences/IONICONS-LICENSE.txt')),
  await readLicence(
    'MuseScore General SoundFont',
    'MIT',
    join(TOOLS_DIRECTORY, 'music/SOUNDFONT-LICENSE.txt'),
  ),
  ...(await readBundledLicences(await exportReleaseBundles())),
];
const outputPath = join(APP_DIRECTORY, 'assets/licences.json');
await writeFile(outputPath, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences to ${outputPath}.`);
