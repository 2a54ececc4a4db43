import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { Person } from '../../api/generated/types.gen';
import { Avatar } from '../Avatar';
import { ListRow, type ListRowProps } from '../ListRow';

interface PersonRowProps extends Pick<
  ListRowProps,
  'subtitle' | 'trailing' | 'hasDivider'
> {
  person: Person;
}

/** Names an account, and opens its public profile. */
export function PersonRow({
  person,
  ...props
}: PropsWithChildren<PersonRowProps>) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...props}
      title={person.displayName}
      leading={<Avatar name={person.displayName} />}
      onPress={() =>
        navigation.navigate('PublicProfile', { userId: person.id })
      }
    />
  );
}
