import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { SellerTask } from '../../api/generated/types.gen';
import type { IconName } from '../../components/Icon';
import type { StackParams } from '../../navigation/routes';

type Navigation = Pick<NativeStackNavigationProp<StackParams>, 'navigate'>;

interface TaskDefinition {
  title: string;
  subtitle: string;
  icon: IconName;
  openTask: (navigation: Navigation, homeId: string) => void;
}

export const SELLER_TASKS: Record<SellerTask, TaskDefinition> = {
  answer_offer: {
    title: 'An offer is waiting for you',
    subtitle: 'Accept, counter or reject it',
    icon: 'tag-outline',
    openTask: (navigation, homeId) =>
      navigation.navigate('HomeOffers', { homeId }),
  },
  answer_viewing_request: {
    title: 'A buyer has suggested a time',
    subtitle: 'Reply before it expires',
    icon: 'calendar-question-outline',
    openTask: (navigation, homeId) =>
      navigation.navigate('Schedule', { homeId }),
  },
  read_messages: {
    title: 'You have unread messages',
    subtitle: 'Quick replies keep buyers keen',
    icon: 'message-outline',
    openTask: navigation =>
      navigation.navigate(
        'Tabs',
        { screen: 'Inbox', params: { segment: 'messages' } },
        { pop: true },
      ),
  },
  finish_draft: {
    title: 'Finish your listing',
    subtitle: 'Only you can see this draft',
    icon: 'pencil-outline',
    openTask: (navigation, homeId) =>
      navigation.navigate('NewHome', { homeId }),
  },
  add_photos: {
    title: 'Add some photos',
    subtitle: 'Buyers look at them first',
    icon: 'camera-outline',
    openTask: (navigation, homeId) =>
      navigation.navigate('EditSection', { homeId, section: 'photos' }),
  },
  add_slots: {
    title: 'Add viewing times',
    subtitle: 'Buyers have no free times to book',
    icon: 'calendar-plus-outline',
    openTask: (navigation, homeId) =>
      navigation.navigate('AddSlots', { homeId }),
  },
};
