import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { Message } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { formatRecentDay } from '../../utils/dates';
import { Bubble } from './Bubble';

function EventCard({
  message: { kind, body, cardDetail, cardTargetId },
}: {
  message: Message;
}) {
  const styles = useStyles();
  const navigation = useNavigation();

  function openTarget(targetId: string) {
    if (kind === 'viewing') {
      navigation.navigate('Viewing', { slotId: targetId });
    } else {
      navigation.navigate('Offer', { offerId: targetId });
    }
  }

  return (
    <View style={styles.card}>
      <ListRow
        icon={kind === 'viewing' ? 'calendar-check-outline' : 'tag-outline'}
        title={body}
        subtitle={cardDetail}
        onPress={cardTargetId ? () => openTarget(cardTargetId) : undefined}
      />
    </View>
  );
}

interface MessageRowProps {
  message: Message;
  isMine: boolean;
  isFirstOfDay: boolean;
  senderLabel?: string;
  deliveryMarker?: string;
}

/** Memoised, so that a new message renders no earlier one. */
export const MessageRow = memo(function MessageContent({
  message,
  isMine,
  isFirstOfDay,
  senderLabel,
  deliveryMarker,
}: MessageRowProps) {
  const styles = useStyles();
  return (
    <View>
      {isFirstOfDay && (
        <Text
          variant="label"
          color="textMuted"
          align="center"
          style={styles.day}
        >
          {formatRecentDay(message.sentAt)}
        </Text>
      )}
      {message.kind === 'text' ? (
        <Bubble
          body={message.body}
          variant={isMine ? 'outgoing' : 'incoming'}
          senderLabel={senderLabel}
        >
          {deliveryMarker && (
            <Text variant="label" color="textMuted">
              {deliveryMarker}
            </Text>
          )}
        </Bubble>
      ) : (
        <EventCard message={message} />
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  card: {
    marginHorizontal: SPACING.xl,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
}));
