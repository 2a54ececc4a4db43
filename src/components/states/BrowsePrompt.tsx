import { useNavigation } from '@react-navigation/native';

import type { IllustrationName } from '../../assets/illustrations';
import { EmptyState } from './EmptyState';

/** An empty state whose next action is to look for homes. */
export function BrowsePrompt(props: {
  illustration: IllustrationName;
  title: string;
  message: string;
}) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: 'Browse homes',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true }),
      }}
    />
  );
}
