import { addons } from 'storybook/manager-api';

// A phone-sized story needs the window's full height.
addons.setConfig({ layout: { panelPosition: 'right' } });
