import { downloadFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';

import { documentViewer } from '../../src/services/native/documentViewer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));

const PDF_URL = 'https://api.example.com/media/1';

function setDownloadStatus(statusCode: number) {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode, bytesWritten: 2048 }),
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  setDownloadStatus(200);
});

describe('openPdf', () => {
  test('downloads to the cache directory, bypassing the URL cache', async () => {
    await documentViewer.openPdf(PDF_URL, 'EPC');

    expect(downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fromUrl: PDF_URL,
        toFile: '/cache/documents/EPC.pdf',
        cacheable: false,
      }),
    );
  });

  test.each([
    ['Title plan', 'Title%20plan.pdf'],
    ['房', '%E6%88%BF.pdf'],
    ['../Flat #2?', '..-Flat%20-2-.pdf'],
    ['🏠'.repeat(61), `${'%F0%9F%8F%A0'.repeat(60)}.pdf`],
  ])('opens a valid file URI for the title %p', async (title, expectedName) => {
    await documentViewer.openPdf(PDF_URL, title);

    expect(viewDocument).toHaveBeenCalledWith({
      uri: `file:///cache/documents/${expectedName}`,
      mimeType: 'application/pdf',
      headerTitle: title,
    });
  });

  test('rejects when the server refuses the URL', async () => {
    setDownloadStatus(403);

    await expect(documentViewer.openPdf(PDF_URL, 'EPC')).rejects.toThrow(
      'statusCode=403',
    );
  });

  test('rejects when the download fails', async () => {
    jest.mocked(downloadFile).mockImplementation(() => ({
      jobId: 1,
      promise: Promise.reject(new Error('timeout')),
    }));

    await expect(documentViewer.openPdf(PDF_URL, 'EPC')).rejects.toThrow(
      'timeout',
    );
  });

  test('rejects when the download is interrupted', async () => {
    jest.mocked(downloadFile).mockImplementation(({ resumable }) => {
      resumable?.({ jobId: 1 });
      return { jobId: 1, promise: new Promise(() => undefined) };
    });

    await expect(documentViewer.openPdf(PDF_URL, 'EPC')).rejects.toThrow(
      'was interrupted',
    );
  });

  test('rejects when no app can open a PDF', async () => {
    jest.mocked(viewDocument).mockRejectedValue(new Error('No Activity found'));

    await expect(documentViewer.openPdf(PDF_URL, 'EPC')).rejects.toThrow(
      'No Activity found',
    );
  });
});
