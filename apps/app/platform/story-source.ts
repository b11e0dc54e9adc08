import type { StoryIndex } from '@tidelock/story/runtime';
import { Asset } from 'expo-asset';
import storyIndex from '../assets/story/index.json';
import { STORY_FILES } from '../assets/story/story-files';
import type { StorySource } from '../services';
import { readAssetText } from './read-asset-text';

export const bundledStory: StorySource = {
  index: storyIndex as unknown as StoryIndex,
  async readFile(name) {
    const loadModule = STORY_FILES[name];
    if (!loadModule) throw new Error(`Story file "${name}" is not in the build.`);
    return readAssetText(Asset.fromModule(loadModule()));
  },
};
