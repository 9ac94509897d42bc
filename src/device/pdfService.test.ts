import { printToFileAsync, type FilePrintOptions, type FilePrintResult } from 'expo-print';
import { err, ok } from 'neverthrow';

import { contentsByUri, resetFileSystem } from '../../tests/helpers/fakeFileSystem';
import { createPdfService } from './pdfService';

jest.mock('expo-file-system', () => jest.requireActual('../../tests/helpers/fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.useFakeTimers();

const printToFile = jest.mocked(printToFileAsync);
const request = {
  html: '<p>Chart</p>',
  caseName: 'Exam: 1',
  pageSize: { width: 595.28, height: 841.89 },
};

async function writePrintedFile({ html = '' }: FilePrintOptions = {}): Promise<FilePrintResult> {
  const uri = 'file:///cache/Print/uuid.pdf';
  contentsByUri.set(uri, html);
  return { uri, numberOfPages: 1 };
}

beforeEach(() => {
  resetFileSystem();
  jest.clearAllTimers();
  printToFile.mockReset().mockImplementation(writePrintedFile);
});

describe('createPdf', () => {
  it('prints with integer dimensions, zero margins and a fixed text zoom', async () => {
    await createPdfService().createPdf(request);

    expect(printToFile).toHaveBeenCalledWith({
      html: '<p>Chart</p>',
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  it('names the file after the case', async () => {
    const result = await createPdfService().createPdf(request);

    expect(result).toEqual(ok({ uri: 'file:///cache/exports/Exam 1.pdf', fileName: 'Exam 1.pdf' }));
  });

  it('keeps only the latest export in the cache', async () => {
    const service = createPdfService();
    await service.createPdf(request);

    await service.createPdf({ ...request, caseName: 'Second' });

    expect([...contentsByUri.keys()]).toEqual(['file:///cache/exports/Second.pdf']);
  });

  it('returns an error when printing rejects', async () => {
    const cause = new Error('Could not write the PDF');
    printToFile.mockRejectedValueOnce(cause);

    const result = await createPdfService().createPdf(request);

    expect(result).toEqual(err({ reason: 'failed', cause }));
  });

  it('returns an error when the printed file cannot be moved', async () => {
    printToFile.mockResolvedValueOnce({ uri: 'file:///cache/Print/evicted.pdf', numberOfPages: 1 });

    const result = await createPdfService().createPdf(request);

    expect(result).toMatchObject({ error: { reason: 'failed' } });
  });

  describe('when a print call never settles', () => {
    beforeEach(() => {
      printToFile.mockReturnValueOnce(new Promise(() => {}));
    });

    it('times out after 30 seconds', async () => {
      const pendingResult = createPdfService().createPdf(request);

      await jest.advanceTimersByTimeAsync(30_000);

      expect(await pendingResult).toEqual(err({ reason: 'timeout' }));
    });

    it('starts no overlapping print call', async () => {
      const service = createPdfService();
      void service.createPdf(request);

      void service.createPdf(request);
      await jest.advanceTimersByTimeAsync(29_000);

      expect(printToFile).toHaveBeenCalledTimes(1);
    });

    it('succeeds on a retry after the timeout', async () => {
      const service = createPdfService();
      void service.createPdf(request);
      await jest.advanceTimersByTimeAsync(30_000);

      const result = await service.createPdf(request);

      expect(result.isOk()).toBe(true);
    });
  });
});
