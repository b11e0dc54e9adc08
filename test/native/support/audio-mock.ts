import { useState } from 'react';

export function createAudioPlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  };
}

export const useAudioPlayer = () => useState(createAudioPlayer)[0];
export const useAudioPlayerStatus = () => ({ currentTime: 0 });
export const setAudioModeAsync = async () => undefined;
