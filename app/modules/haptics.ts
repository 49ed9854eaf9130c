import { trigger } from 'react-native-haptic-feedback';

import type { HapticsService } from '@app/services/types';

export const haptics: HapticsService = {
  playSelection: () => trigger('selection'),
  playSuccess: () => trigger('notificationSuccess'),
  playError: () => trigger('notificationError'),
};
