import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { createButtonPlay } from '@app/testing/createButtonPlay';
import { neverReply, refuse } from '@app/testing/createMockServer';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  areaChange,
  createLocationServices,
  firstUse,
  inMysuru,
} from '../testing/scenarios';

export default {
  title: 'Screens/Location select',
  component: ScreenStory,
} satisfies Meta;

function createStory(scenario) {
  return { args: { scenario: { ...firstUse, ...scenario } } };
}

const pressLocate = createButtonPlay('areas.locate');

function createLocationStory(result) {
  return {
    ...createStory({ services: createLocationServices(result) }),
    play: pressLocate,
  };
}

function createSaveStory(reply) {
  return {
    ...createStory({
      configureServer: server => server.onPatch('/me').reply(reply),
    }),
    play: pressLocate,
  };
}

export const FirstUse = createStory({});

export const Change = { args: { scenario: areaChange } };

export const Locating = createLocationStory(neverReply());

export const PermissionDenied = createLocationStory({
  status: 'permissionDenied',
});

export const ServicesOff = createLocationStory({ status: 'servicesDisabled' });

export const Timeout = createLocationStory({ status: 'unavailable' });

export const NotServed = createLocationStory(inMysuru);

export const NoMatch = {
  ...FirstUse,
  play: async ({ userEvent }) => {
    await userEvent.type(await screen.findByRole('searchbox'), 'Mysuru');
  },
};

export const Saving = createSaveStory(neverReply);

export const SaveFailed = createSaveStory(() =>
  refuse(503, 'service_unavailable'),
);

export const Loading = createStory({
  configureServer: server => server.onGet('/areas').reply(neverReply),
});

export const Offline = createStory({
  configureServer: server => server.onGet('/areas').networkError(),
});

export const NoAreas = createStory({ data: { areas: [] } });
