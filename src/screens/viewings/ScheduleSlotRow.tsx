import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Buyer, Slot } from '../../api/generated/types.gen';
import { useDeleteSlot } from '../../api/slots';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useToasts } from '../../contexts/ToastContext';
import { describeBuyingPosition } from '../../utils/buyerText';
import { formatCount, joinDetails } from '../../utils/text';
import { TimeColumn } from './TimeColumn';

function OpenSlot({ slot }: { slot: Slot }) {
  const styles = useStyles();
  const { showError } = useToasts();
  const deleteSlotMutation = useDeleteSlot();
  return (
    <View style={[styles.slot, styles.open]}>
      <Text grow color="textMuted">
        {joinDetails('Open', slot.hasClash && "You're busy")}
      </Text>
      {slot.allowedActions.includes('remove') && (
        <IconButton
          tone="plain"
          icon="close"
          label={`Remove ${slot.startTime}`}
          isLoading={deleteSlotMutation.isPending}
          onPress={() =>
            deleteSlotMutation.mutate(
              { path: { slotId: slot.id } },
              { onError: showError },
            )
          }
        />
      )}
    </View>
  );
}

function BookedSlot({ slot, buyer }: { slot: Slot; buyer: Buyer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Viewing', { slotId: slot.id })}
      style={[styles.slot, styles.booked]}
    >
      <Stack grow align="flex-start">
        <Text variant="bodyStrong">{buyer.displayName}</Text>
        <Text variant="caption" color="textMuted">
          {describeBuyingPosition(buyer) || 'Position not given'}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatCount(buyer.pullOutCount, 'pull-out'),
            slot.isBuyerInterested && 'On your list',
          )}
        </Text>
        {slot.hasClash && (
          <Pill tone="error" label="Clashes with another viewing" />
        )}
      </Stack>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function ScheduleSlotRow({ slot }: { slot: Slot }) {
  return (
    <Row gap="md">
      <TimeColumn interval={slot} />
      {slot.buyer ? (
        <BookedSlot slot={slot} buyer={slot.buyer} />
      ) : (
        <OpenSlot slot={slot} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  slot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: 14,
    borderRadius: RADII.panel,
  },
  open: {
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  booked: {
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
    backgroundColor: colors.primaryContainer,
  },
}));
