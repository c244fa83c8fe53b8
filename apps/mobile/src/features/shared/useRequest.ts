import { useState } from 'react';
import { getRefusalMessage } from '../../i18n/messages.ts';
import { toRefusal } from '../../sync/refusals.ts';

interface RequestState {
  /** Why the last request failed, in the player's words. */
  readonly errorMessage?: string;
  /** Runs a call to an ordinary route, and resolves with whether it succeeded. */
  readonly runRequest: (request: () => Promise<unknown>) => Promise<boolean>;
}

export function useRequest(): RequestState {
  const [errorMessage, setErrorMessage] = useState<string>();
  async function runRequest(request: () => Promise<unknown>): Promise<boolean> {
    setErrorMessage(undefined);
    try {
      await request();
      return true;
    } catch (error) {
      setErrorMessage(getRefusalMessage(toRefusal(error)));
      return false;
    }
  }
  return { errorMessage, runRequest };
}
