import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readJsonFile, REPOSITORY_DIRECTORY, type ReleaseBundles } from './release-export';

export const MODULES_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules');
/** Meta publishes these without a licence file. Their sources name the same holder and licence. */
const REACT_NATIVE_LICENCE_PACKAGES = /^(@react-native\/.+|metro-runtime)$/;

export interface Licence {
  name: string;
  licence: string;
  text: string;
}

export async function readLicence(name: string, licence: string, path: string): Promise<Licence> {
  return { name, licence, text: (await readFile(path, 'utf8')).replaceAll('\r\n', '\n').trim() };
}

async function readPackageLicence(directory: string): Promise<Licence> {
  const { name, license } = await readJsonFile(join(directory, 'package.json'));
  const fileName = (await readdir(directory)).find((entry) => /^licen[cs]e/i.test(entry));
  if (fileName) return readLicence(name, license, join(directory, fileName));
  if (REACT_NATIVE_LICENCE_PACKAGES.test(name))
    return readLicence(name, license, join(MODULES_DIRECTORY, 'react-native/LICENSE'));
  throw new Error(`Package ${name} has no licence file in ${directory}.`);
}

/** Returns the licence of each npm package that has code in `bundles`, sorted by name. */
export async function readBundledLicences(bundles: ReleaseBundles): Promise<Licence[]> {
  const directories = Object.values(bundles)
    .flatMap(({ sourcePaths }) => sourcePaths)
    .flatMap((path) => /^.*\/node_modules\/(?:@[^/]+\/)?[^/.][^/]*/.exec(path) ?? []);
  const licenceByName = new Map<string, Licence>();
  for (const directory of new Set(directories)) {
    const licence = await readPackageLicence(join(REPOSITORY_DIRECTORY, directory));
    licenceByName.set(licence.name, licence);
  }
  return [...licenceByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
