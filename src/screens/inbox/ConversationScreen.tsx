import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import type { HomeSummary, Thread } from '../../api/generated/types.gen';
import { combineQueries } from '../../api/queryStatus';
import { useMessages, useThread } from '../../api/threads';
import { HomeRow } from '../../components/homes/HomeRow';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { createBlockMenuItem } from '../../components/safety/BlockSheet';
import { createReportMenuItem } from '../../components/safety/ReportSheet';
import {
  BackButton,
  Header,
  HeaderSurface,
} from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useBottomInset } from '../../components/screen/useBottomInset';
import { Section } from '../../components/Section';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { QueryPlaceholder } from '../../components/states/QueryPlaceholder';
import { Text } from '../../components/Text';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { RADII, SPACING } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { listCounterparts, ROLE_LABELS } from './participants';

function ConversationHeader({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const counterparts = listCounterparts(thread, useAccount().id);
  const title = counterparts.map(({ user }) => user.displayName).join(' and ');
  const menuItems: MenuItem[] = [
    ...counterparts.map(({ user }): MenuItem => ({
      title: `View ${user.displayName}'s profile`,
      icon: 'account-outline',
      onSelect: () => navigation.navigate('PublicProfile', { userId: user.id }),
    })),
    createReportMenuItem('Report this conversation', 'thread', thread.id),
    ...counterparts.map(({ user }) => createBlockMenuItem(user)),
  ];
  return (
    <HeaderSurface>
      <Row gap="md">
        <BackButton />
        <Stack grow>
          <Text variant="bodyStrong" role="heading" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {joinDetails(...counterparts.map(({ role }) => ROLE_LABELS[role]))}
          </Text>
        </Stack>
        <IconButton
          icon="dots-horizontal"
          label="More options"
          onPress={() =>
            openSheet(<MenuSheet title="Conversation" items={menuItems} />)
          }
        />
      </Row>
    </HeaderSurface>
  );
}

/** Gives its space to the messages while the keyboard is open. */
function ThreadHome({ home }: { home: HomeSummary }) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    !isKeyboardVisible && (
      <View style={{ paddingBottom: SPACING.xs }}>
        <Section isList>
          <HomeRow home={home} />
        </Section>
      </View>
    )
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { threadId } = route.params;
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const thread = threadQuery.data;

  if (!thread || !messagesQuery.data) {
    return (
      <Screen>
        <Header title="Conversation" />
        <QueryPlaceholder query={combineQueries(threadQuery, messagesQuery)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.md - paddingBottom}
        style={styles.body}
      >
        <ConversationHeader thread={thread} />
        <ThreadHome home={thread.home} />
        <MessageList thread={thread} query={messagesQuery} />
        <View style={[styles.composer, { paddingBottom }]}>
          {thread.sendRefusal ? (
            <Notice
              icon="lock-outline"
              message={ERROR_MESSAGES[thread.sendRefusal]}
            />
          ) : (
            <Composer threadId={threadId} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  body: { flex: 1 },
  composer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.section,
    borderTopRightRadius: RADII.section,
    backgroundColor: colors.surface,
  },
}));
