import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import type { PickedFile } from '../src/services/deviceServices';
import {
  device,
  fillField,
  launchApp,
  pressAndDismissSheet,
  pressButton,
  restartApp,
  serveHome,
  server,
  waitForConnection,
} from './support/appHarness';

function buildFile(sizeBytes: number): PickedFile {
  return {
    uri: 'file:///picked',
    name: 'picked.pdf',
    sizeBytes,
    appendToForm: jest.fn(),
  };
}

test('typing in a new listing survives a restart', async () => {
  launchApp('new-home');
  await fillField('First line of address', '14 Alder Road');

  restartApp('new-home');

  expect(
    await screen.findByLabelText('First line of address'),
  ).toHaveDisplayValue('14 Alder Road');
});

test('an incomplete postcode gets a message', async () => {
  launchApp('new-home');
  await fillField('Postcode', 'BA2');

  await pressButton('Continue');

  expect(
    await screen.findByText('Enter a full UK postcode, like BA2 3QP.'),
  ).toBeOnTheScreen();
});

test('a save sends only the changed fields', async () => {
  const home = serveHome({ description: 'Unchanged' });
  launchApp(`homes/${home.id}/edit/price`);
  await fillField('Asking price', '400k');

  await pressButton('Save changes');

  await waitFor(() =>
    expect(server.listRequestBodies(`PATCH /homes/${home.id}`)).toEqual([
      { askingPrice: 400_000_00 },
    ]),
  );
});

test('a failed save keeps what was typed', async () => {
  launchApp(`homes/${serveHome().id}/edit/about`);
  await fillField('Description', 'A sunny kitchen');

  await pressButton('Save changes');

  await screen.findByText(/^Fanlight is having trouble/);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'A sunny kitchen',
  );
});

test('an ambiguous price gets a message', async () => {
  launchApp(`homes/${serveHome().id}/edit/price`);
  await fillField('Asking price', '400,00');

  await pressButton('Save changes');

  expect(
    await screen.findByText('Enter an amount in pounds, like 250,000.'),
  ).toBeOnTheScreen();
});

test('an oversized document is refused without an upload', async () => {
  const home = serveHome();
  device.services.documentPicker.pickPdf.mockResolvedValue(
    buildFile(20 * 1024 * 1024 + 1),
  );
  launchApp(`homes/${home.id}/edit/documents`);
  await pressButton('Add a document');

  await pressButton('Upload');

  expect(
    await screen.findByText('Documents can be up to 20 MB.'),
  ).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  device.services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  launchApp(`homes/${serveHome().id}/edit/photos`);
  await pressButton('Add photos');
  await pressAndDismissSheet('Take a photo');

  await pressAndDismissSheet('Open Settings');

  expect(device.services.photoPicker.openSystemSettings).toHaveBeenCalledTimes(
    1,
  );
});

test("another seller's change to an untouched field keeps the typed one", async () => {
  const home = serveHome();
  launchApp(`homes/${home.id}/edit/address`);
  await fillField('Town or city', 'Frome');
  await waitForConnection();

  home.addressLine = '16 Alder Road';
  focusManager.onFocus();

  await screen.findByDisplayValue('16 Alder Road');
  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Frome');
});

test('a failed photo can still be retried after leaving its step', async () => {
  device.services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    files: [buildFile(10 * 1024 * 1024 + 1)],
  });
  launchApp(`new-home?homeId=${serveHome({ status: 'draft' }).id}`);
  await pressButton('Add photos');
  await pressAndDismissSheet('Choose from library');

  await pressButton('Continue');
  await screen.findByText('Keep the paperwork ready');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
