import { screen } from '@testing-library/react-native';
import { saveToSlot } from '@tidelock/app/store/saves/thunks';
import { shopChanged } from '@tidelock/app/store/shop/slice';
import { buyProduct } from '@tidelock/app/store/shop/thunks';
import { CHOICE_GUARD_MS } from '@tidelock/shared';
import {
  advanceTime,
  createDevice,
  createDeviceInPrologue,
  getButton,
  getHeading,
  getLineText,
  getStoryLine,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
} from './support/render-app';

jest.mock('@tidelock/app/assets/licences.json', () => [
  { name: 'example-library', licence: 'MIT', text: 'Permission is hereby granted.' },
]);

describe('story screens', () => {
  test('Title hides Continue on a fresh install', async () => {
    await renderApp(await createDevice());

    expect(getButton('New Game')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });

  test('Reader starts a new game at the first line of the prologue', async () => {
    const reference = await createDevice();
    await reference.openChapter('prologue');
    await renderApp(await createDevice());

    await pressButton('New Game');

    expect(getStoryLine()).toHaveTextContent(getLineText(reference));
  });

  test('Reader follows the branch of the picked option', async () => {
    const device = await createDeviceInPrologue();
    device.readUntil(({ line }) => line.type === 'choice');
    await renderApp(device);
    await pressButton('Continue');
    await advanceTime(CHOICE_GUARD_MS);

    await pressElement(screen.getAllByTestId('choice')[1]);

    device.readLines(1, (options) => options[1]);
    expect(getStoryLine()).toHaveTextContent(getLineText(device));
  });

  test('Synchro shows the gauge with the sync rate', async () => {
    const device = await createDevice();
    await device.openChapter('a1');
    device.readUntil(({ stage }) => stage.isSynchro);
    await renderApp(device);

    await pressButton('Continue');

    expect(screen.getByTestId('sync-gauge')).toHaveTextContent(/97\.3%/);
  });

  test('Reader shows a far-side passage once its secret is known', async () => {
    const device = await createDevice();
    await device.readChapters(['c1']);
    await device.openChapter('a1');
    device.readUntil(({ line, stage }) => stage.farSide && line.type === 'text');
    await renderApp(device);

    await pressButton('Continue');

    expect(screen.getByTestId('far-side')).toHaveTextContent(getLineText(device), { exact: false });
  });

  test('Backlog lists the current line as its newest entry', async () => {
    const device = await createDeviceInPrologue();
    await renderApp(device);
    await pressButton('Continue');

    await pressButton('Log');

    expect(screen.getAllByTestId('backlog-line')[0]).toHaveTextContent(getLineText(device));
  });

  test('Saves loads the line held in slot 12', async () => {
    const device = await createDeviceInPrologue();
    const savedText = getLineText(device);
    await device.dispatch(saveToSlot(12));
    device.readLines(5);
    await device.dispatch(saveToSlot(1));
    await renderApp(device);
    await pressButton('Load');

    await pressElement(screen.getByTestId('slot-12'));

    expect(getStoryLine()).toHaveTextContent(savedText);
  });

  test('Chapter End counts down from 20 hours', async () => {
    const device = await createDevice();
    await device.readChapters(['a1']);
    await renderApp(device);

    await pressButton('Continue');

    expect(screen.getByTestId('countdown')).toHaveTextContent('20:00:00');
  });

  test('Unlock keeps a position in a chapter whose purchase was refunded', async () => {
    const device = await createDevice();
    await device.dispatch(buyProduct('route_a'));
    await device.openChapter('a2');
    device.dispatch(shopChanged({ entitlements: [] }));
    await renderApp(device);

    await pressButton('Continue');

    expect(screen.getByText('Your place is kept until this chapter opens.')).toBeOnTheScreen();
  });
});

describe('menu screens', () => {
  test('Route Map opens only the free chapters on a fresh install', async () => {
    await renderApp(await createDevice());

    await pressButton('Route Map');

    const openNodeIds = screen.getAllByLabelText(/Unlocked/).map(({ props }) => props.testID);
    expect(openNodeIds).toEqual(['node-prologue', 'node-a1', 'node-b1', 'node-c1']);
  });

  test('Journal names the route that answers an open question', async () => {
    const device = await createDevice();
    await device.readChapters(['a1']);
    await renderApp(device);

    await pressButton('Far Side');

    expect(screen.getByText('Noemi’s route holds the answer')).toBeOnTheScreen();
  });

  test('Settings applies text size L to its preview', async () => {
    await renderApp(await createDevice());
    await pressButton('Settings');

    await pressElement(screen.getByRole('radio', { name: 'L' }));

    expect(screen.getByTestId('text-preview')).toHaveStyle({ fontSize: 21 });
  });

  test('Shop marks only the bought route as owned', async () => {
    await renderApp(await createDevice());
    await pressButton('Shop');

    await pressButton('Buy Route B');

    expect(screen.getByTestId('product-route_b')).toHaveTextContent(/Owned/);
    expect(screen.getByTestId('product-route_a')).not.toHaveTextContent(/Owned/);
  });
});

describe('gallery screens', () => {
  test('Picture Viewer opens at the pressed picture', async () => {
    const device = await createDevice();
    await device.readChapters(['prologue', 'c1']);
    await renderApp(device);
    await pressButton('Gallery');
    const tiles = screen.getAllByTestId(/^picture-/);

    await pressElement(tiles[1]);

    expect(getHeading(tiles[1].props.accessibilityLabel)).toBeOnTheScreen();
    expect(screen.getByText(`2/${tiles.length}`)).toBeOnTheScreen();
  });

  test('Music lists 22 tracks', async () => {
    await renderApp(await createDevice());
    await pressButton('Gallery');

    await pressTab('Music');

    expect(screen.getAllByTestId('track')).toHaveLength(22);
  });

  test('Credits replays the Ending that was reached', async () => {
    const device = await createDevice();
    await device.dispatch(buyProduct('route_a'));
    await device.readChapters(['a9']);
    await renderApp(device);
    await pressButton('Gallery');
    await pressTab('Credits');

    await pressButton(/^Replay credits/);

    expect(screen.getByText('Koharu · Second ending')).toBeOnTheScreen();
  });

  test('Licences shows the text of the pressed licence', async () => {
    await renderApp(await createDevice());
    await pressButton('Gallery');
    await pressTab('Credits');
    await pressButton('Licences');

    await pressButton(/example-library/);

    expect(screen.getByText('Permission is hereby granted.')).toBeOnTheScreen();
  });
});
