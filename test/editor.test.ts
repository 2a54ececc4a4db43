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
    await screen.findByText('Enter an amount in pounds, like 250,000 or 250k.'),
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
