import { format } from 'node:util';

let messages: string[] = [];
let allowedPatterns: RegExp[] = [];

export function recordConsoleError(...values: unknown[]): void {
  messages.push(format(...values));
}

/** Permits console.error messages that match `pattern` until the current test ends. */
export function allowConsoleError(pattern: RegExp): void {
  allowedPatterns.push(pattern);
}

/** Returns the recorded messages that no pattern allows, and resets messages and patterns. */
export function drainUnexpectedConsoleErrors(): string[] {
  const unexpectedMessages = messages.filter(
    (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
  );
  messages = [];
  allowedPatterns = [];
  return unexpectedMessages;
}
