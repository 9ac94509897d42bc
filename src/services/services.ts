import type { ResultAsync } from 'neverthrow';
import type { ComponentType } from 'react';

import type { RandomSource } from '../domain';
import type { Database } from '../storage';

/** Paper dimensions in points (1/72 inch). */
interface PageSize {
  readonly width: number;
  readonly height: number;
}

export interface PdfRequest {
  readonly html: string;
  /** The name as typed. The service derives a valid file name from it. */
  readonly caseName: string;
  readonly pageSize: PageSize;
}

/** A temporary file, valid until the next `createPdf` call. */
export interface PdfFile {
  readonly uri: string;
  readonly fileName: string;
}

export type ServiceError =
  { readonly reason: 'timeout' } | { readonly reason: 'failed'; readonly cause: unknown };

export interface PdfService {
  createPdf(request: PdfRequest): ResultAsync<PdfFile, ServiceError>;
}

/** The window rectangle that the share popover points at on an iPad. */
export interface ShareAnchor {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface SharingService {
  /** Resolves when the share sheet closes. Neither platform reports whether the file was sent. */
  sharePdf(file: PdfFile, anchor?: ShareAnchor): ResultAsync<void, ServiceError>;
}

export type SaveOutcome =
  { readonly status: 'saved'; readonly fileName: string } | { readonly status: 'cancelled' };

export interface FileService {
  /** Copies `file` into a directory that the user picks, without overwriting an existing file. */
  savePdf(file: PdfFile): ResultAsync<SaveOutcome, ServiceError>;
}

export type HapticFeedback = 'tap' | 'success' | 'error';

export interface HapticsService {
  playFeedback(feedback: HapticFeedback): void;
}

export interface Clock {
  /** Unix time. It advances while the device sleeps, and follows changes to the system clock. */
  getWallTimeMs(): number;
  /** Time since an arbitrary origin. It never decreases, and stops while the device sleeps. */
  getMonotonicTimeMs(): number;
}

export interface HtmlPreviewProps {
  readonly html: string;
  /** The accessible name of the preview. */
  readonly title: string;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  readonly database: Database;
  readonly pdf: PdfService;
  readonly sharing: SharingService;
  readonly files: FileService;
  readonly haptics: HapticsService;
  readonly clock: Clock;
  readonly random: RandomSource;
  /** Renders a static document. It fills its parent, scrolls, and has a transparent background. */
  readonly HtmlPreview: ComponentType<HtmlPreviewProps>;
}

export function createServiceError(cause: unknown): ServiceError {
  return { reason: 'failed', cause };
}
