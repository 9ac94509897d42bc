import { shareAsync } from 'expo-sharing';
import { err } from 'neverthrow';

import { createSharingService } from './sharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const openShareSheet = jest.mocked(shareAsync);
const file = { uri: 'file:///cache/exports/Exam.pdf', fileName: 'Exam.pdf' };

beforeEach(() => {
  openShareSheet.mockReset().mockResolvedValue();
});

describe('sharePdf', () => {
  it('passes the MIME type, the UTI and the iPad anchor', async () => {
    await createSharingService().sharePdf(file, { x: 16, y: 700, width: 200, height: 52 });

    expect(openShareSheet).toHaveBeenCalledWith('file:///cache/exports/Exam.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      anchor: { x: 16, y: 700, width: 200, height: 52 },
    });
  });

  it('opens one share sheet for overlapping calls', async () => {
    const service = createSharingService();

    await Promise.all([service.sharePdf(file), service.sharePdf(file)]);

    expect(openShareSheet).toHaveBeenCalledTimes(1);
  });

  it('opens another share sheet after the first one closes', async () => {
    const service = createSharingService();
    await service.sharePdf(file);

    await service.sharePdf(file);

    expect(openShareSheet).toHaveBeenCalledTimes(2);
  });

  it('returns an error when the share sheet fails to open', async () => {
    const cause = new Error('Failed to share the file');
    openShareSheet.mockRejectedValueOnce(cause);

    const result = await createSharingService().sharePdf(file);

    expect(result).toEqual(err({ reason: 'failed', cause }));
  });

  it('succeeds on a retry after a failure', async () => {
    const service = createSharingService();
    openShareSheet.mockRejectedValueOnce(new Error('Failed to share the file'));
    await service.sharePdf(file);

    const result = await service.sharePdf(file);

    expect(result.isOk()).toBe(true);
  });
});
