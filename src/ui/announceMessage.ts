import { debounce } from 'es-toolkit/function';
import { AccessibilityInfo } from 'react-native';

/** Covers an event handler and the effects of the render that it causes. */
const BATCH_DELAY_MS = 100;

const pendingMessages = new Set<string>();

function joinSentences(text: string, nextMessage: string): string {
  return /[.?!]$/.test(text) ? `${text} ${nextMessage}` : `${text}. ${nextMessage}`;
}

const scheduleAnnouncement = debounce(() => {
  AccessibilityInfo.announceForAccessibility([...pendingMessages].reduce(joinSentences));
  pendingMessages.clear();
}, BATCH_DELAY_MS);

/**
 * Announces `message` to screen readers. A new announcement interrupts the one being spoken, so
 * all messages that result from one user action are joined into one.
 */
export function announceMessage(message: string): void {
  pendingMessages.add(message);
  scheduleAnnouncement();
}
