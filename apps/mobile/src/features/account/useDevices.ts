import { DeviceListSchema, type SignedInDevice } from '@alliance/core/accounts/devices';
import { useCallback, useEffect, useState } from 'react';
import { getRefusalMessage } from '../../i18n/messages.ts';
import { toRefusal } from '../../sync/refusals.ts';
import { useSession } from '../shell/contexts.ts';
import { useAccount } from './accountContext.ts';

interface DeviceList {
  /** Undefined until the first successful load. */
  readonly devices?: readonly SignedInDevice[];
  readonly errorMessage?: string;
  readonly loadDevices: () => Promise<void>;
  readonly signOutDevice: (deviceId: string) => Promise<void>;
}

export function useDevices(): DeviceList {
  const { api } = useSession();
  const listPath = `/users/${useAccount().id}/devices`;
  const [devices, setDevices] = useState<SignedInDevice[]>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const requestList = useCallback(
    (method: 'GET' | 'DELETE', path: string) =>
      api.request({ method, path, reply: DeviceListSchema }).then(
        (list) => {
          setDevices(list);
          setErrorMessage(undefined);
        },
        (error: unknown) => setErrorMessage(getRefusalMessage(toRefusal(error))),
      ),
    [api],
  );
  useEffect(() => void requestList('GET', listPath), [requestList, listPath]);

  return {
    devices,
    errorMessage,
    loadDevices: () => requestList('GET', listPath),
    signOutDevice: (deviceId) => requestList('DELETE', `${listPath}/${deviceId}`),
  };
}
