import { screen } from '@testing-library/react-native';
import { SettingsScreen } from '@tidelock/app/screens/SettingsScreen';
import { rewindLine } from '@tidelock/app/store/reader/step-thunks';
import { settingsChanged } from '@tidelock/app/store/settings/slice';
import { getTypingMsPerCharacter } from '@tidelock/shared';

import { AccessibilityInfo, Platform } from 'react-native';
import { builtStory } from '../support/built-story';
import { readInterfaceStrings } from '../support/interface-strings';
import {
  advanceTime,
  createDeviceInPrologue,
  getHeading,
  getLineText,
  getStoryLine,
  pressButton,
  renderApp,
} from './support/render-app';

jest.mock('@tidelock/app/screens/SettingsScreen', () => ({ SettingsScreen: jest.fn() }));

const AUTOSAVE_LIMIT_MS = 1000;

test('a typed line is announced once, with its speaker', async () => {
  const textSpeed = 3;
  const device = await createDeviceInPrologue();
  const lineText = getLineText(device);
  device.dispatch(rewindLine());
  device.dispatch(settingsChanged({ textSpeed }));
  await renderApp(device);
  await pressButton('Continue');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Next line');
  const typingMs = lineText.length * getTypingMsPerCharacter(textSpeed, 'en');
  await advanceTime(typingMs / 2);
  await advanceTime(typingMs);

  expect(announce.mock.calls).toEqual([[`Koharu: ${lineText}`]]);
});

test('Korean words get word joiners on Android, and a line break strategy on iOS', async () => {
  const device = await createDeviceInPrologue();
  const koreanFile = JSON.stringify({ [device.getStop().line.textKey]: '바다 소리' });
  const readFile = async (name: string) =>
    name === 'ko/prologue' ? koreanFile : builtStory.readFile(name);
  device.dispatch(settingsChanged({ locale: 'ko' }));
  await renderApp(device, { story: { ...builtStory, readFile } });

  await pressButton(readInterfaceStrings('ko').title.continue);

  expect(getStoryLine()).toHaveTextContent(
    Platform.select({ android: '바\u2060다 소\u2060리', ios: '바다 소리' }),
  );
  expect(getStoryLine()).toHaveProp('lineBreakStrategyIOS', 'hangul-word');
});

describe('an error in a screen', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(SettingsScreen).mockImplementation(() => {
      throw new Error('SettingsScreen failed to render.');
    });
  });

  afterEach(() => consoleError.mockRestore());

  test('leads back to the Title, where Continue resumes the same line', async () => {
    const device = await createDeviceInPrologue();
    const lineText = getLineText(device);
    device.dispatch(rewindLine());
    await renderApp(device);
    await pressButton('Continue');
    await pressButton('Next line');

    await pressButton('Settings');
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByTestId('story-line')).toBeNull();
    await advanceTime(AUTOSAVE_LIMIT_MS);
    await pressButton('Return to title');
    await pressButton('Continue');

    expect(getStoryLine()).toHaveTextContent(lineText);
  });
});
