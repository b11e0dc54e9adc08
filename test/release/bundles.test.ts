import { beforeAll, describe, expect, it } from 'vitest';
import licences from '../../apps/app/assets/licences.json';
import { TEST_LOGIN_PREFIX, TEST_LOGINS, TEST_RECEIPT_PREFIX } from '../../dev/test-credentials';
import { readBundledLicences } from '../../tools/licences/packages';
import { exportReleaseBundles, type ReleaseBundles } from '../../tools/licences/release-export';

const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let bundles: ReleaseBundles;
beforeAll(async () => {
  bundles = await exportReleaseBundles();
}, EXPORT_TIMEOUT_MS);

describe.each([
  ['ios', '/apps/app/platform/account.ios.ts'],
  ['android', '/apps/app/platform/account.ts'],
] as const)('the %s release bundle', (platform, expectedAccountPath) => {
  const listSourcePaths = (pattern: RegExp) =>
    bundles[platform].sourcePaths.filter((path) => pattern.test(path));

  it('is Hermes bytecode', () => {
    expect(bundles[platform].bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  it("holds only its own platform's sign-in", () => {
    expect(listSourcePaths(/^\/apps\/app\/platform\/account\./)).toEqual([expectedAccountPath]);
  });

  it('holds no module from dev/, the tests, the tools or the server', () => {
    expect(listSourcePaths(/^\/(dev|test|tools|packages\/api)\//)).toEqual([]);
  });

  it('holds no test credential', () => {
    // The route is a control: it shows that the search can find a string.
    const strings = [
      '/entitlements/verify',
      TEST_LOGIN_PREFIX,
      TEST_RECEIPT_PREFIX,
      ...TEST_LOGINS,
    ];
    const foundStrings = strings.filter((text) => bundles[platform].bytecode.includes(text));
    expect(foundStrings).toEqual(['/entitlements/verify']);
  });

  it('holds one copy of React', () => {
    expect(listSourcePaths(/\/node_modules\/react\/index\.js$/)).toHaveLength(1);
  });
});

it('lists the licence of every bundled package', async () => {
  const listedNames = licences.map(({ name }) => name);
  const missingNames = (await readBundledLicences(bundles))
    .map(({ name }) => name)
    .filter((name) => !listedNames.includes(name));
  expect(missingNames, 'Run `npx tsx tools/licences/render.ts`').toEqual([]);
});
