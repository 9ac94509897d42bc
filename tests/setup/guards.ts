import logger from '@nozbe/watermelondb/utils/common/logger';

import { drainUnexpectedConsoleErrors, recordConsoleError } from '../helpers/consoleErrors';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

logger.silence();
console.error = recordConsoleError;

for (const apiName of NETWORK_API_NAMES) {
  Object.defineProperty(globalThis, apiName, {
    configurable: true,
    writable: true,
    value: function rejectNetworkCall(): never {
      const error = new Error(`${apiName} was called, but the app must not use the network.`);
      // Recording the error fails the test even if the caller catches it.
      recordConsoleError(error);
      throw error;
    },
  });
}

afterEach(() => {
  const messages = drainUnexpectedConsoleErrors();
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n\n${messages.join('\n\n')}`);
  }
});
