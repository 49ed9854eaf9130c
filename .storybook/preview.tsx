import '../dev/preview/phone.css';

import type { Decorator, Preview } from '@storybook/react-native-web-vite';
import {
  PLAY_FUNCTION_THREW_EXCEPTION,
  STORY_FINISHED,
} from 'storybook/internal/core-events';
import { addons } from 'storybook/preview-api';
import { configure } from 'storybook/test';

import { createI18n } from '@app/i18n/createI18n';
import { ComponentStory } from '@app/testing/ComponentStory';

import { PHONE_SIZES } from '../dev/preview/phoneSizes';
import { SystemBars } from '../dev/preview/SystemBars';

configure({
  // A play function's first query waits for the whole app to start.
  asyncUtilTimeout: 15_000,
  // The default error appends the whole document.
  getElementError: message => new Error(message ?? undefined),
});

// The screenshot and accessibility runs wait for this attribute.
const channel = addons.getChannel();
channel.on(PLAY_FUNCTION_THREW_EXCEPTION, () => {
  document.body.dataset.storyStatus = 'error';
});
channel.on(STORY_FINISHED, ({ status }) => {
  document.body.dataset.storyStatus ??= status;
});

const withPhoneWindow: Decorator = (Story, { args, globals, title }) => {
  const settings = {
    language: globals.language,
    colorScheme: globals.theme === 'system' ? undefined : globals.theme,
  };
  // The key restarts the app, which reads its language only once.
  const key = `${globals.language}-${globals.theme}`;

  return (
    <>
      <div className="phone-window" key={key}>
        {title.startsWith('Screens/') ? (
          <Story args={{ ...args, ...settings }} />
        ) : (
          <ComponentStory {...settings}>
            <Story />
          </ComponentStory>
        )}
      </div>
      <SystemBars />
    </>
  );
};

const viewportOptions = Object.fromEntries(
  Object.entries(PHONE_SIZES).map(([sizeName, { width, height }]) => [
    sizeName,
    {
      name: `${width} × ${height}`,
      styles: { width: `${width}px`, height: `${height}px` },
    },
  ]),
);

const preview: Preview = {
  decorators: [withPhoneWindow],
  // Play functions find text through `loaded.t`, and so work in both languages.
  loaders: [({ globals }) => ({ t: createI18n(globals.language).t })],
  parameters: { layout: 'fullscreen', viewport: { options: viewportOptions } },
  globalTypes: {
    theme: {
      description: 'Theme',
      toolbar: {
        icon: 'mirror',
        dynamicTitle: true,
        items: [
          { value: 'system', title: 'System theme' },
          { value: 'light', title: 'Light' },
          { value: 'dark', title: 'Dark' },
        ],
      },
    },
    language: {
      description: 'Language',
      toolbar: {
        icon: 'globe',
        dynamicTitle: true,
        items: [
          { value: 'en', title: 'English' },
          { value: 'hi', title: 'हिन्दी' },
        ],
      },
    },
  },
  initialGlobals: {
    theme: 'system',
    language: 'en',
    viewport: { value: 'regular' },
  },
};

export default preview;
