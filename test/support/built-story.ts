import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { StorySource } from '@tidelock/app/services';

/** Relative to the repository root, where every test runner starts. */
const readBuiltFile = (name: string) => readFileSync(join('apps/app/assets/story', name), 'utf8');

/** The output of `story:build`, read from disk. */
export const builtStory: StorySource = {
  index: JSON.parse(readBuiltFile('index.json')),
  readFile: async (name) => readBuiltFile(`${name}.txt`),
};
