import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@tidelock/app/App';
import type { Services } from '@tidelock/app/services';
import { settingsChanged } from '@tidelock/app/store/settings/slice';
import { lookUpText } from '@tidelock/app/store/story/localized-text';
import { SETTING_RANGES } from '@tidelock/shared';
import { launchHeadlessApp, type HeadlessApp } from '../../support/headless-app';
import { MemoryStorage } from '../../support/memory-storage';
import { createTestServices } from '../../support/test-services';

/** A fresh install that shows each line at once, so that one tap is one line. */
export async function createDevice(): Promise<HeadlessApp> {
  const device = await launchHeadlessApp();
  device.dispatch(settingsChanged({ textSpeed: SETTING_RANGES.textSpeed.max }));
  return device;
}

/** A device that stopped at the first line in the prologue that names Koharu as its speaker. */
export async function createDeviceInPrologue(): Promise<HeadlessApp> {
  const device = await createDevice();
  await device.openChapter('prologue');
  device.readUntil(({ line }) => line.speakerKey === 'koharu' && !line.isSpeakerHidden);
  return device;
}

export function getLineText(device: HeadlessApp): string {
  return lookUpText(device.getState().story.chapterText, device.getStop().line.textKey).text;
}

/** Advances the fake timers by `durationMs`, and renders what follows. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at its Title, from a copy of what `device` has stored. */
export async function renderApp(device: HeadlessApp, overrides: Partial<Services> = {}) {
  await device.persist();
  const storage = new MemoryStorage(device.storage.items);
  render(<App services={createTestServices({ storage, ...overrides })} />);
  await advanceTime(0);
}

export async function pressElement(element: ReturnType<typeof screen.getByTestId>) {
  fireEvent.press(element);
  await advanceTime(0);
}

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
export const getHeading = (name: string) => screen.getByRole('heading', { name });
export const getStoryLine = () => screen.getByTestId('story-line');
export const pressButton = (name: string | RegExp) => pressElement(getButton(name));
export const pressTab = (name: string) => pressElement(screen.getByRole('tab', { name }));
