import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../deviceServices';

export const haptics: Haptics = {
  triggerFeedback(outcome) {
    trigger(
      outcome === 'success' ? 'notificationSuccess' : 'notificationError',
    );
  },
};
