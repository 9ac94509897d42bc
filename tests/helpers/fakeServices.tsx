import { errAsync, okAsync, ResultAsync } from 'neverthrow';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type {
  Clock,
  FileService,
  HapticFeedback,
  HapticsService,
  HtmlPreviewProps,
  PdfFile,
  PdfRequest,
  PdfService,
  SaveOutcome,
  ServiceError,
  ShareAnchor,
  SharingService,
} from '../../src/services';

/** Lets a test make the next call of a fake fail or stay pending. */
class ControllableService {
  private nextError: ServiceError | null = null;
  private nextCompletion: Promise<void> = Promise.resolve();

  failNextCall(
    error: ServiceError = { reason: 'failed', cause: new Error('Injected error') },
  ): void {
    this.nextError = error;
  }

  /** Calls stay pending until the returned function is called. */
  suspendCalls(): () => void {
    let resumeCalls = (): void => {};
    this.nextCompletion = new Promise((resolve) => {
      resumeCalls = resolve;
    });
    return resumeCalls;
  }

  protected createResult<Value>(value: Value): ResultAsync<Value, ServiceError> {
    const error = this.nextError;
    this.nextError = null;
    return ResultAsync.fromSafePromise(this.nextCompletion).andThen(() =>
      error === null ? okAsync(value) : errAsync(error),
    );
  }
}

export class FakePdfService extends ControllableService implements PdfService {
  readonly requests: PdfRequest[] = [];

  createPdf(request: PdfRequest): ResultAsync<PdfFile, ServiceError> {
    this.requests.push(request);
    const fileName = `${request.caseName}.pdf`;
    return this.createResult({ uri: `file:///cache/${encodeURIComponent(fileName)}`, fileName });
  }
}

export class FakeSharingService extends ControllableService implements SharingService {
  readonly requests: { file: PdfFile; anchor?: ShareAnchor }[] = [];

  sharePdf(file: PdfFile, anchor?: ShareAnchor): ResultAsync<void, ServiceError> {
    this.requests.push({ file, anchor });
    return this.createResult(undefined);
  }
}

export class FakeFileService extends ControllableService implements FileService {
  readonly requests: PdfFile[] = [];
  isPickerCancelled = false;

  savePdf(file: PdfFile): ResultAsync<SaveOutcome, ServiceError> {
    this.requests.push(file);
    return this.createResult<SaveOutcome>(
      this.isPickerCancelled
        ? { status: 'cancelled' }
        : { status: 'saved', fileName: file.fileName },
    );
  }
}

export class FakeHapticsService implements HapticsService {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}

/** Follows Jest's fake timers. Each clock can also be moved without firing any timer. */
export class FakeClock implements Clock {
  private wallOffsetMs = 0;
  private monotonicOffsetMs = 0;

  getWallTimeMs(): number {
    return Date.now() + this.wallOffsetMs;
  }

  getMonotonicTimeMs(): number {
    return jest.now() + this.monotonicOffsetMs;
  }

  /** Simulates device sleep or a change of the system clock. `offsetMs` may be negative. */
  shiftWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  /** Simulates time in the background, where both clocks advance and timers are paused. */
  advanceWithoutTimers(durationMs: number): void {
    this.wallOffsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }
}

/** Renders the markup as text, so a test can assert on it with `toHaveTextContent`. */
export function FakeHtmlPreview({ html, title }: HtmlPreviewProps): ReactElement {
  return <Text aria-label={title}>{html}</Text>;
}
