import { focusManager } from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';

import type { Home } from '../../src/api/generated/types.gen';
import { App } from '../../src/App';
import { createFakeDevice } from './createFakeDevice';
import { buildHome } from './factories';
import { FakeServer } from './FakeServer';

/** Importing this module gives each test a new server and device. */
export let server: FakeServer;
export let device: ReturnType<typeof createFakeDevice>;

beforeEach(async () => {
  // Network events update the app at times that no test can wrap in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  server = new FakeServer();
  await server.start();
  device = createFakeDevice(server.url);
  focusManager.setFocused(true);
});

afterEach(async () => {
  await server.stop();
});

/** Launches the app from the link `fanlight://<path>`. */
export function launchApp(path = ''): void {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`fanlight://${path}`);
  render(<App services={device.services} />);
}

export function restartApp(path = ''): void {
  screen.unmount();
  launchApp(path);
}

export function serveHome(fields: Partial<Home> = {}): Home {
  const home = buildHome(fields);
  server.setHandler(`GET /homes/${home.id}`, () => home);
  return home;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** The app refetches the account when its socket connects. */
export async function waitForConnection(): Promise<void> {
  await waitFor(() =>
    expect(server.listRequestBodies('GET /me').length).toBeGreaterThan(1),
  );
}

/** Jest has no native modal, so this also sends the dismissal event that iOS would. */
export async function pressAndDismissSheet(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await userEvent.press(button);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name }) === null).toBe(true),
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
}
