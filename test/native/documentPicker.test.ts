import { documentPicker } from '../../src/services/native/documentPicker';

const mockPick = jest.fn<Promise<object[]>, []>();
const mockKeepLocalCopy = jest.fn<Promise<object[]>, [object]>();

// Stubs only the native module, so the library's JavaScript runs unmodified.
jest.mock('@react-native-documents/picker', () => {
  const { NativeModules } =
    jest.requireActual<typeof import('react-native')>('react-native');
  NativeModules.RNDocumentPicker = {
    pick: () => mockPick(),
    keepLocalCopy: (options: object) => mockKeepLocalCopy(options),
  };
  return jest.requireActual<object>('@react-native-documents/picker');
});
jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: () => Promise.resolve({ size: 2048 }),
}));

function selectDocument(name: string | null) {
  mockPick.mockResolvedValue([
    { uri: 'content://downloads/42', name, type: 'application/pdf' },
  ]);
}

beforeEach(() => {
  selectDocument('epc.pdf');
  mockKeepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/document.pdf' },
  ]);
});

test('returns a local copy of a content URI', async () => {
  expect(await documentPicker.pickPdf()).toMatchObject({
    uri: 'file:///cache/1/document.pdf',
    sizeBytes: 2048,
  });
});

test.each([
  ['房产证.pdf', '房产证.pdf'],
  ['Свидетельство №1.pdf', 'Свидетельство №1.pdf'],
  [null, 'document.pdf'],
])('returns the display name %p as %p', async (name, expectedName) => {
  selectDocument(name);

  expect(await documentPicker.pickPdf()).toMatchObject({ name: expectedName });
});

test("keeps the display name out of the copy's path", async () => {
  selectDocument('EPC 2026/27.pdf');

  await documentPicker.pickPdf();

  expect(mockKeepLocalCopy).toHaveBeenLastCalledWith({
    files: [{ uri: 'content://downloads/42', fileName: 'document.pdf' }],
    destination: 'cachesDirectory',
  });
});

test('returns null on cancellation', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickPdf()).toBeNull();
});

test('rejects with any other picker error', async () => {
  mockPick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickPdf()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('rejects when the provider denies access to the file', async () => {
  mockKeepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Permission Denial' },
  ]);

  await expect(documentPicker.pickPdf()).rejects.toThrow('Permission Denial');
});
