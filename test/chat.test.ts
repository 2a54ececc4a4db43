import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  device,
  fillField,
  launchApp,
  pressButton,
  restartApp,
  server,
  waitForConnection,
} from './support/appHarness';
import { buildParticipant, buildPerson } from './support/factories';

async function openConversation() {
  launchApp(`threads/${server.chat.thread.id}`);
  await screen.findByLabelText('Message');
  await waitForConnection();
}

async function sendMessage(body: string) {
  await fillField('Message', body);
  await pressButton('Send');
}

async function sendWithLostAck(body: string) {
  server.chat.isDroppingAcks = true;
  await fillField('Message', body);
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'performance'],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Sending…');
  act(() => jest.advanceTimersByTime(10_000));
  jest.useRealTimers();
  await waitFor(() => expect(server.chat.messages).toHaveLength(1));
  server.chat.isDroppingAcks = false;
}

/** The list is inverted, so the newest message is first in the tree. */
function listDisplayedBodies() {
  return screen
    .getAllByText(/^Message \d/)
    .map(element => element.children[0])
    .reverse();
}

test('an acknowledged message shows once, as sent', async () => {
  await openConversation();

  await sendMessage('Message 1');

  await screen.findByText('Sent');
  expect(listDisplayedBodies()).toEqual(['Message 1']);
});

test('a message fails after 10 seconds without an acknowledgement', async () => {
  await openConversation();

  await sendWithLostAck('Message 1');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

test('Retry after a lost acknowledgement gives one message', async () => {
  await openConversation();
  await sendWithLostAck('Message 1');

  await pressButton('Retry');

  await screen.findByText('Sent');
  expect(server.chat.receivedSends).toHaveLength(2);
  expect(server.chat.messages).toHaveLength(1);
});

test('a message sent offline is not sent on reconnection', async () => {
  await openConversation();
  device.setOnline(false);
  await sendMessage('Message 1');

  device.setOnline(true);
  server.chat.storeMessage('Message 2');

  await screen.findByText('Message 2');
  expect(server.chat.receivedSends).toEqual([]);
});

test('a failed message stays failed across a restart', async () => {
  await openConversation();
  device.setOnline(false);
  await sendMessage('Message 1');
  device.setOnline(true);

  restartApp(`threads/${server.chat.thread.id}`);

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test('a refused message shows the reason', async () => {
  server.chat.refusalCode = 'thread_read_only';
  await openConversation();

  await sendMessage('Message 1');

  expect(
    await screen.findByText('This conversation is closed.'),
  ).toBeOnTheScreen();
});

test('messages that arrive in the background appear once, in order', async () => {
  await openConversation();
  act(() => focusManager.setFocused(false));
  server.chat.deliverMessage('Message 1');
  server.chat.storeMessage('Message 2');
  server.chat.storeMessage('Message 3');

  act(() => focusManager.setFocused(true));

  await screen.findByText('Message 3');
  expect(listDisplayedBodies()).toEqual([
    'Message 1',
    'Message 2',
    'Message 3',
  ]);
});

test('a gap in the live events is filled from the history', async () => {
  await openConversation();

  server.chat.storeMessage('Message 1');
  server.chat.deliverMessage('Message 2');

  await screen.findByText('Message 1');
  expect(listDisplayedBodies()).toEqual(['Message 1', 'Message 2']);
});

test('the client reconnects and fetches what it missed', async () => {
  await openConversation();

  server.chat.dropConnections();
  server.chat.storeMessage('Message 1');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a burst of 100 messages keeps its order', async () => {
  await openConversation();

  for (let sequence = 1; sequence <= 100; sequence++) {
    server.chat.deliverMessage(`Message ${sequence}`);
  }

  await screen.findByText('Message 100');
  expect(listDisplayedBodies().slice(-3)).toEqual([
    'Message 98',
    'Message 99',
    'Message 100',
  ]);
});

test('opening a conversation marks it read', async () => {
  server.chat.storeMessage('Message 1');

  await openConversation();

  await waitFor(() => expect(server.chat.readCount).toBeGreaterThan(0));
});

test('the speaker is named when the thread has an owner and an agent', async () => {
  const agent = buildPerson({ displayName: 'Jo Barnes' });
  server.chat.thread.participants.push(
    buildParticipant(server.chat.thread.id, 'agent', agent),
  );
  server.chat.storeMessage('Message 1', agent);

  await openConversation();

  expect(screen.getByText('Jo Barnes · Agent')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  await openConversation();
  await fillField('Message', 'Half a thought');

  restartApp(`threads/${server.chat.thread.id}`);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'Half a thought',
  );
});
