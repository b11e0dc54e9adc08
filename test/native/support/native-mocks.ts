import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// expo-audio ships no mock, and importing it without its native module throws.
jest.mock('expo-audio', () => require('./audio-mock'));

// The presets report a 750-point window, which the app lays out as a tablet.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
