import { err, ok } from 'neverthrow';

import {
  contentsByUri,
  Directory,
  File,
  resetFileSystem,
} from '../../tests/helpers/fakeFileSystem';
import { fileService } from './fileService';

jest.mock('expo-file-system', () => jest.requireActual('../../tests/helpers/fakeFileSystem'));

const file = { uri: 'file:///cache/exports/Exam.pdf', fileName: 'Exam.pdf' };

beforeEach(() => {
  resetFileSystem();
  contentsByUri.set(file.uri, '%PDF');
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///documents'));
});

describe('savePdf', () => {
  it.each(['file:///documents', 'content://provider/tree/primary'])(
    'writes the PDF into the picked directory %s',
    async (directoryUri) => {
      Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(directoryUri));

      await fileService.savePdf(file);

      expect(contentsByUri.get(`${directoryUri}/Exam.pdf`)).toBe('%PDF');
    },
  );

  it('chooses an unused name when the file name exists', async () => {
    contentsByUri.set('file:///documents/Exam.pdf', 'earlier export');

    const result = await fileService.savePdf(file);

    expect(result).toEqual(ok({ status: 'saved', fileName: 'Exam (2).pdf' }));
  });

  it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'reports the picker error %s as a cancellation',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));

      const result = await fileService.savePdf(file);

      expect(result).toEqual(ok({ status: 'cancelled' }));
    },
  );

  describe('when the write fails', () => {
    const cause = new Error('No space left on device');

    beforeEach(() => {
      jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
        throw cause;
      });
    });

    it('returns the error', async () => {
      const result = await fileService.savePdf(file);

      expect(result).toEqual(err({ reason: 'failed', cause }));
    });

    it('deletes the incomplete file', async () => {
      await fileService.savePdf(file);

      expect(contentsByUri.has('file:///documents/Exam.pdf')).toBe(false);
    });
  });
});
