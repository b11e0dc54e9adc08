import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import {
  advanceTime,
  createDeviceInPrologue,
  getButton,
  getHeading,
  getStoryLine,
  pressButton,
  pressElement,
  renderApp,
} from './support/render-app';

/** Android sends the button to the top Modal if one is open, and otherwise to BackHandler. */
async function pressBackButton() {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => {
    if (topModal) topModal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await advanceTime(0);
}

describe('the back button', () => {
  beforeEach(async () => {
    await renderApp(await createDeviceInPrologue());
    await pressButton('Continue');
  });

  test('closes the Backlog and stays in the Reader', async () => {
    await pressButton('Log');
    const backlogHeading = getHeading('Log');

    await pressBackButton();

    expect(backlogHeading).not.toBeOnTheScreen();
    expect(getStoryLine()).toBeOnTheScreen();
  });

  test('shows the hidden interface and stays in the Reader', async () => {
    await pressButton('Hide UI');
    expect(screen.queryByTestId('story-line')).toBeNull();

    await pressBackButton();

    expect(getStoryLine()).toBeOnTheScreen();
  });

  test('closes a chapter sheet and stays on the Route Map', async () => {
    await pressButton(/Open the route map/);
    await pressElement(screen.getByTestId('node-a2'));
    const unlockCard = screen.getByTestId('unlock-card');

    await pressBackButton();

    expect(unlockCard).not.toBeOnTheScreen();
    expect(getHeading('Route Map')).toBeOnTheScreen();
  });

  test('leaves one screen at a time, down to the Title', async () => {
    await pressButton('Settings');

    await pressBackButton();
    expect(getStoryLine()).toBeOnTheScreen();

    await pressBackButton();
    expect(getButton('Continue')).toBeOnTheScreen();
  });
});
