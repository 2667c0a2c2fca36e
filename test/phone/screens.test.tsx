import { fork } from 'node:child_process';
import { once } from 'node:events';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Children } from 'react';
import { ActivityIndicator, Platform as OperatingSystem, View } from 'react-native';
import { App } from '../../App';
import { SCREENS } from '../../src/presentation/navigation/screens';
import { PanelScreen } from '../../src/presentation/screens/panel/PanelScreen';
import { SignInScreen } from '../../src/presentation/screens/signIn/SignInScreen';
import { MenkouApp } from '../../src/runtime/menkouApp';
import { createMemoryPlatform } from '../support/memoryPlatform';
import { listTourStops } from '../support/screenTour';
import { createCallEvent, createScriptedSocket } from '../support/scriptedSocket';

configure({ asyncUtilTimeout: 20_000 });

const VIEWS = { VideoView: View, DateTimeInput: View, MerchantMap: View };
const STOPS = listTourStops('en');
let serverProcess, sample, socket, platform, app;

beforeAll(async () => {
  // Replies of the real server update screens at any moment, which act() cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  serverProcess = fork('test/phone/serveSample.ts', { execArgv: ['--import', 'tsx'] });
  [sample] = await once(serverProcess, 'message');
});

afterAll(() => serverProcess.disconnect());

afterEach(() => act(() => app?.store.getState().session?.dispose()));

async function renderPhoneApp(login, { views = VIEWS, preferences = {} } = {}) {
  socket = createScriptedSocket();
  platform = createMemoryPlatform(sample.url, sample.tokensByLogin[login], socket);
  platform.device.platform = OperatingSystem.OS;
  app = new MenkouApp(platform);
  await app.start();
  await app.preferences.update(preferences);
  render(<App app={app} views={views} />);
}

async function pressControl({ role, name }) {
  const pattern = new RegExp(name.replace(/[$?]/g, '\\$&'));
  const [firstMatch] = await screen.findAllByRole(role, { name: pattern });
  fireEvent.press(screen.queryAllByRole(role, { name })[0] ?? firstMatch);
}

async function openStop({ login, steps }) {
  await renderPhoneApp(login);
  for (const step of steps) {
    await pressControl(step);
  }
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0));
}

/** A string outside a Text component is harmless in a browser and an error on a phone. */
const listStrayStrings = () =>
  screen
    .UNSAFE_queryAllByType(View)
    .flatMap(view => Children.toArray(view.props.children))
    .filter(child => typeof child !== 'object');

const getScreenName = stop => stop.name.split('-')[0];
const findStop = name => STOPS.find(stop => stop.name === name);

test('the tour covers every screen', () => {
  expect(STOPS.map(getScreenName)).toEqual(expect.arrayContaining(Object.keys(SCREENS)));
});

test.each(STOPS)('$login opens $name', async stop => {
  await openStop(stop);
  const component = { ...SCREENS, SignIn: SignInScreen, Panel: PanelScreen }[getScreenName(stop)];
  expect(platform.reportCrash.mock.calls).toEqual([]);
  expect(listStrayStrings()).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(component).length).toBeGreaterThan(0);
});

test('the biometric lock hides the app but not a call', async () => {
  await renderPhoneApp('resident', { preferences: { isBiometricLockOn: true } });
  await screen.findByText('Menkou is locked');
  act(() => socket.playEvents(createCallEvent()));
  await pressControl({ role: 'button', name: 'Answer' });
  await waitFor(() =>
    expect(socket.sentCommands).toContainEqual(['answerCall', { callId: 'call-1' }]),
  );
  expect(screen.queryByText('林雅婷')).toBeNull();
});

test("a bill's full brightness is restored on leaving it", async () => {
  await openStop(findStop('Bill'));
  const restoreBrightness = platform.maximizeBrightness.mock.results[0].value;
  expect(restoreBrightness).not.toHaveBeenCalled();
  await pressControl({ role: 'tab', name: 'Account' });
  await waitFor(() => expect(restoreBrightness).toHaveBeenCalledTimes(1));
});

test('a screen that throws shows the crash screen and is reported', async () => {
  const error = new Error('Broken view');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const DateTimeInput = () => {
    throw error;
  };
  await renderPhoneApp('guard', { views: { ...VIEWS, DateTimeInput } });
  await pressControl({ role: 'tab', name: 'Log' });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();
  expect(platform.reportCrash).toHaveBeenCalledWith(error);
});
