import { act, fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@app/components/Text';
import { neverReply } from '@app/testing/createMockServer';

import {
  completeDraft,
  createDraftPhotos,
  PHOTOS_URL,
} from './testing/fixtures';
import { renderBooking } from './testing/helpers';

// Every section and tile renders a Text, so its calls show which of them re-rendered.
jest.mock('@app/components/Text', () => ({
  Text: jest.fn(),
}));

beforeEach(() => {
  Text.mockImplementation(jest.requireActual('@app/components/Text').Text);
});

function recordRenderedTexts(update) {
  Text.mockClear();
  act(update);
  return Text.mock.calls.map(([props]) => props.children);
}

test('typing a weight re-renders only its row and the estimate', async () => {
  await renderBooking({ draft: completeDraft });
  const input = screen.getByLabelText('Paper, weight in kg');

  const texts = recordRenderedTexts(() => fireEvent.changeText(input, '25'));

  expect(texts).toEqual([
    'Paper',
    '₹12–14/kg',
    'kg',
    '≈ ₹418',
    'indicative, final price on weighing',
  ]);
});

test('typing a note re-renders only the notes section', async () => {
  await renderBooking({ draft: completeDraft });
  const input = screen.getByPlaceholderText(/^Floor, gate code/);

  const texts = recordRenderedTexts(() => fireEvent.changeText(input, 'Gate'));

  expect(texts).toEqual(['Notes']);
});

test('upload progress re-renders one tile', async () => {
  let onUploadProgress;
  await renderBooking({
    draft: { ...completeDraft, photos: createDraftPhotos(1, 2) },
    configureServer: server =>
      server.onPost(PHOTOS_URL).reply(config => {
        ({ onUploadProgress } = config);
        return neverReply();
      }),
  });

  const texts = recordRenderedTexts(() => onUploadProgress({ progress: 0.4 }));

  expect(texts).toEqual(['40%']);
});
