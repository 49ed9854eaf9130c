import { type ReactElement, useState } from 'react';

import { createHttpClient } from '@app/api/httpClient';
import { getSocketUrl } from '@app/api/liveUpdates';
import { Navigation } from '@app/navigation/Navigation';
import { createPersistedStore } from '@app/redux/store';
import type { AppConfig, DeviceServices } from '@app/services';

import { AppProviders } from './AppProviders';

interface Props {
  services: DeviceServices;
  config: AppConfig;
}

export default function App({ services, config }: Props): ReactElement {
  const [persistedStore] = useState(() =>
    createPersistedStore({
      services,
      httpClient: createHttpClient(config.apiUrl),
      createSocket: () => new WebSocket(getSocketUrl(config.apiUrl)),
    }),
  );
  return (
    <AppProviders services={services} {...persistedStore}>
      <Navigation />
    </AppProviders>
  );
}
