import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type {
  Message,
  Thread,
  ThreadFilter,
} from '../../api/generated/types.gen';
import { zThreadFilter } from '../../api/generated/zod.gen';
import { useThreads } from '../../api/threads';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/forms/Chip';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { PagedRows } from '../../components/screen/PagedList';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { EmptyState } from '../../components/states/EmptyState';
import { RADII } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { getHomeTitle } from '../../utils/homeText';
import { joinDetails } from '../../utils/text';
import { InboxRow } from './InboxRow';
import { describeParticipant, listCounterparts } from './participants';

const FILTER_LABELS: Record<ThreadFilter, string> = {
  all: 'All',
  unread: 'Unread',
  buying: 'Buying',
  selling: 'Selling',
};

function buildPreview(message: Message | null, accountId: string): string {
  if (!message) {
    return 'No messages yet';
  }
  return message.kind === 'text' && message.senderId === accountId
    ? `You: ${message.body}`
    : joinDetails(message.body, message.cardDetail);
}

function ThreadRow({
  thread,
  hasDivider,
}: {
  thread: Thread;
  hasDivider: boolean;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useAccount();
  const [counterpart] = listCounterparts(thread, account.id);
  return (
    <InboxRow
      leading={
        <View>
          <HomeThumbnail home={thread.home} />
          {counterpart && (
            <View style={styles.avatar}>
              <Avatar name={counterpart.user.displayName} size={26} />
            </View>
          )}
        </View>
      }
      title={counterpart ? describeParticipant(counterpart) : ''}
      context={getHomeTitle(thread.home)}
      preview={buildPreview(thread.lastMessage, account.id)}
      previewLineCount={1}
      timestamp={thread.lastMessageAt}
      isUnread={thread.unreadCount > 0}
      hasDivider={hasDivider}
      onPress={() =>
        navigation.navigate('Conversation', { threadId: thread.id })
      }
    />
  );
}

export function ThreadList() {
  const [filter, setFilter] = useState<ThreadFilter>('all');
  return (
    <PagedRows
      query={useThreads(filter)}
      toolbar={zThreadFilter.options.map(option => (
        <Chip
          key={option}
          label={FILTER_LABELS[option]}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
      renderRow={(thread, hasDivider) => (
        <ThreadRow thread={thread} hasDivider={hasDivider} />
      )}
      empty={
        filter === 'all' ? (
          <BrowsePrompt
            illustration="messages"
            title="No messages yet"
            message="Ask an owner or agent anything, straight from their listing."
          />
        ) : (
          <EmptyState
            illustration="messages"
            title={
              filter === 'unread' ? "You're all caught up" : 'Nothing here yet'
            }
            message={`You have no ${filter} conversations.`}
            action={{ label: 'Show all', onPress: () => setFilter('all') }}
          />
        )
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  avatar: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
}));
