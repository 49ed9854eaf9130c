import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@app/testing/renderApp';

import { ErrorText } from '.';

test('announces the error to screen readers', async () => {
  await renderComponent(<ErrorText message="Add a photo." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Add a photo.',
  );
});
