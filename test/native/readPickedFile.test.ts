import { stat } from '@dr.pogodin/react-native-fs';

import { readPickedFile } from '../../src/services/native/readPickedFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: jest.fn().mockResolvedValue({ size: 2048 }),
}));

const FILE_PART = {
  uri: 'file:///my%20cache/a.pdf',
  name: '房产证.pdf',
  type: 'application/pdf',
};

test('reads the size from the file system', async () => {
  const file = await readPickedFile(FILE_PART);

  expect(file.sizeBytes).toBe(2048);
});

test('decodes the URI for the file system', async () => {
  await readPickedFile(FILE_PART);

  expect(stat).toHaveBeenLastCalledWith('file:///my cache/a.pdf');
});

test('appends the file by URI as the field "file"', async () => {
  const form = new FormData();
  const appendSpy = jest.spyOn(form, 'append');
  const file = await readPickedFile(FILE_PART);

  file.appendToForm(form);

  expect(appendSpy).toHaveBeenCalledWith('file', FILE_PART);
});
