import type { InitialState } from '@react-navigation/native';
import type MockAdapter from 'axios-mock-adapter';

import { api, type Language, OPEN_ORDERS_FILTER, type User } from '@app/api';
import { CLOSED_STATUSES } from '@app/api/api';
import { createHttpClient } from '@app/api/httpClient';
import type { LiveEvent, LiveSocket } from '@app/api/liveUpdates';
import type { RouteParams } from '@app/navigation/routes';
import type { AppDispatch, RootState } from '@app/redux';
import { createPersistedStore, type PersistedStore } from '@app/redux/store';
import type { DeviceServices } from '@app/services';

import { createMockServer, getOrderPage } from './createMockServer';
import { createMockSocket, sendSocketEvent } from './createMockSocket';
import {
  createMemoryStorage,
  createTestServices,
  type ServiceOverrides,
} from './createTestServices';
import { createServerData, NOW, type ServerData } from './fixtures';

type Route = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

type MemoryStorage = ReturnType<typeof createMemoryStorage>;

/** The situation in which a test or story starts the app. */
export interface Scenario {
  /** The stack, from bottom to top. Defaults to the first screen of the seller's stage. */
  routes?: Route[];
  /** Changes to the signed-in seller, or null to start signed out. */
  user?: Partial<User> | null;
  data?: Partial<ServerData>;
  /** The server's time. Defaults to `NOW`. */
  now?: string;
  language?: Language;
  isConnected?: boolean;
  /** Sockets never open, while HTTP requests are answered. */
  isSocketDown?: boolean;
  /** Starts with `data` already in the cache. */
  isCached?: boolean;
  /** Slices to find in the device's storage. */
  storedState?: Partial<RootState>;
  /** The storage of an earlier run, to restart the app on. It replaces `user` and `storedState`. */
  storage?: MemoryStorage;
  services?: ServiceOverrides;
  /** Adds or replaces handlers. */
  configureServer?: (server: MockAdapter, data: ServerData) => void;
}

export interface TestRuntime extends PersistedStore {
  services: DeviceServices;
  storage: MemoryStorage;
  server: MockAdapter;
  data: ServerData;
  sockets: LiveSocket[];
  navigationState?: InitialState;
  setConnected: (isConnected: boolean) => void;
  sendLiveEvent: (event: LiveEvent) => void;
}

/** Writes `state` in redux-persist's format, in which each field is encoded separately. */
function createStorageWithState(state: Partial<RootState>): MemoryStorage {
  const storage = createMemoryStorage();
  for (const [sliceName, slice] of Object.entries(state)) {
    const fields = Object.entries(slice).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]);
    storage.values.set(
      `persist:${sliceName}`,
      JSON.stringify(Object.fromEntries(fields)),
    );
  }
  return storage;
}

function fillCache(dispatch: AppDispatch, data: ServerData): void {
  dispatch(
    api.util.upsertQueryEntries([
      { endpointName: 'listAddresses', arg: undefined, value: data.addresses },
      { endpointName: 'listAreas', arg: undefined, value: data.areas },
      {
        endpointName: 'listCategories',
        arg: undefined,
        value: data.categories,
      },
      { endpointName: 'listRates', arg: undefined, value: data.rates },
      { endpointName: 'getConfig', arg: undefined, value: data.config },
      { endpointName: 'getSummary', arg: undefined, value: data.summary },
      {
        endpointName: 'listOrders',
        arg: OPEN_ORDERS_FILTER,
        value: getOrderPage(data, OPEN_ORDERS_FILTER.status),
      },
      ...CLOSED_STATUSES.map(status => ({
        endpointName: 'listClosedOrders',
        arg: status,
        value: { pages: [getOrderPage(data, status)], pageParams: [null] },
      })),
      ...data.orders.map(order => ({
        endpointName: 'getOrder',
        arg: order.id,
        value: order,
      })),
    ]),
  );
}

/** Builds the real store on an in-process server and device. */
export function createTestRuntime(scenario: Scenario = {}): TestRuntime {
  const { language = 'en', isConnected = true, now = NOW } = scenario;
  const clockOffsetMs = Date.parse(now) - Date.now();
  const data = { ...createServerData(), ...scenario.data };
  data.user = { ...data.user, language, ...scenario.user };

  const storage =
    scenario.storage ??
    createStorageWithState({
      clock: { offsetMs: clockOffsetMs },
      ...(scenario.user !== null && {
        session: { token: 'token-1', user: data.user },
      }),
      ...scenario.storedState,
    });

  let notifyConnectivity: (isConnected: boolean) => void;
  const services = createTestServices({
    ...scenario.services,
    storage,
    system: {
      getLanguageTag: () => `${language}-IN`,
      ...scenario.services?.system,
    },
    network: {
      subscribe: listener => {
        notifyConnectivity = listener;
        listener(isConnected);
        return () => {};
      },
    },
  });

  const httpClient = createHttpClient('https://api.tarazu.test');
  // The first screen sends its requests before the app hears that the device is offline.
  let hasNetwork = isConnected;
  httpClient.interceptors.request.use(config =>
    hasNetwork ? config : Promise.reject(new Error('Network Error')),
  );
  const server = createMockServer(httpClient, data, clockOffsetMs);
  scenario.configureServer?.(server, data);

  const sockets: LiveSocket[] = [];
  const persistedStore = createPersistedStore({
    services,
    httpClient,
    createSocket: () => {
      const socket = createMockSocket(hasNetwork && !scenario.isSocketDown);
      sockets.push(socket);
      return socket;
    },
  });
  if (scenario.isCached) {
    fillCache(persistedStore.store.dispatch, data);
  }

  return {
    ...persistedStore,
    services,
    storage,
    server,
    data,
    sockets,
    navigationState: scenario.routes && { routes: scenario.routes },
    setConnected: value => {
      hasNetwork = value;
      notifyConnectivity(value);
    },
    sendLiveEvent: event => sendSocketEvent(sockets.at(-1), event),
  };
}
