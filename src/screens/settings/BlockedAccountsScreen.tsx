import { useBlocks } from '../../api/safety';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { UnblockButton } from '../../components/safety/UnblockButton';
import { Header } from '../../components/screen/Header';
import { PagedRows } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';

export function BlockedAccountsScreen({
  navigation,
}: ScreenProps<'BlockedAccounts'>) {
  return (
    <Screen>
      <Header title="Blocked accounts" />
      <PagedRows
        query={useBlocks()}
        renderRow={({ blockedUser, createdAt }, hasDivider) => (
          <ListRow
            leading={<Avatar name={blockedUser.displayName} />}
            title={blockedUser.displayName}
            subtitle={`Blocked ${formatDate(createdAt)}`}
            trailing={<UnblockButton person={blockedUser} />}
            hasDivider={hasDivider}
          />
        )}
        empty={
          <EmptyState
            illustration="door"
            title="You haven't blocked anyone"
            message="You can block an account from its profile or your conversation."
            action={{
              label: 'Back to Settings',
              onPress: () => navigation.popTo('Settings'),
            }}
          />
        }
      />
    </Screen>
  );
}
