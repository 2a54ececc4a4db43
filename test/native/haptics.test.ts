import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../../src/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('maps the %s outcome to %s', (outcome, expectedFeedbackType) => {
  haptics.triggerFeedback(outcome);

  expect(trigger).toHaveBeenLastCalledWith(expectedFeedbackType);
});
