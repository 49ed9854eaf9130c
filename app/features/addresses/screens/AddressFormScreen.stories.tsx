import type { Meta } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { createLocationServices } from '@app/features/areas/testing/scenarios';
import { neverReply, refuse } from '@app/testing/createMockServer';
import { homeAddress } from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  createEditScenario,
  longAddress,
  newAddressForm,
} from '../testing/scenarios';

export default {
  title: 'Screens/Address form',
  component: ScreenStory,
} satisfies Meta;

const editHome = createEditScenario(homeAddress);

/** A story that presses the button whose name starts with the text of `key`. */
function createPressStory(key, scenario) {
  return {
    args: { scenario },
    play: async ({ loaded: { t }, userEvent }) => {
      await userEvent.click(
        await screen.findByRole('button', {
          name: name => name.startsWith(t(key)),
        }),
      );
    },
  };
}

function createSaveStory(reply) {
  return createPressStory('addresses.form.save', {
    ...editHome,
    configureServer: server => server.onPut().reply(reply),
  });
}

export const New = { args: { scenario: newAddressForm } };

export const CustomLabelAndPin = {
  args: { scenario: createEditScenario(longAddress) },
};

export const PinOutsideArea = {
  args: {
    scenario: createEditScenario({
      ...homeAddress,
      lat: 12.9696,
      lng: 77.7497,
    }),
  },
};

export const LocationDenied = createPressStory('addresses.pin.title', {
  ...editHome,
  services: createLocationServices({ status: 'permissionDenied' }),
});

export const ValidationErrors = createPressStory(
  'addresses.form.save',
  newAddressForm,
);

export const AreaPicker = createPressStory('addresses.form.area', editHome);

export const Saving = createSaveStory(neverReply);

export const InUse = createSaveStory(() => refuse(409, 'address_in_use'));

export const AreaInactive = createSaveStory(() => refuse(409, 'area_inactive'));

export const Offline = {
  args: { scenario: { ...editHome, isCached: true, isConnected: false } },
};

export const Deleted = {
  args: { scenario: { ...editHome, data: { addresses: [] } } },
};

export const Discard = {
  args: { scenario: newAddressForm },
  play: async ({ loaded: { t }, userEvent }) => {
    await userEvent.type(
      await screen.findByLabelText(t('addresses.form.line1')),
      '42',
    );
    await userEvent.click(screen.getByTestId('header-close'));
  },
};
