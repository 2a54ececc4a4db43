import { useNavigation } from '@react-navigation/native';

import type { Viewing } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MessageButton } from '../../components/people/MessageButton';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useSheets } from '../../contexts/SheetContext';
import { CancelViewingSheet } from './CancelViewingSheet';

export function ViewingActions({ viewing }: { viewing: Viewing }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { homeId, allowedActions, bookedBy } = viewing;
  const isBuyer = useAccount().id === bookedBy;
  const canMessage = viewing.home.cardType === 'full' && bookedBy !== null;
  return (
    <Row wrap>
      {allowedActions.includes('leave_feedback') && (
        <Button
          grow
          isCompact
          label="Leave feedback"
          onPress={() =>
            navigation.navigate('FeedbackForm', { slotId: viewing.id })
          }
        />
      )}
      {allowedActions.includes('change_time') && (
        <Button
          grow
          isCompact
          tone="secondary"
          label="Change time"
          onPress={() => navigation.navigate('BookViewing', { homeId })}
        />
      )}
      {allowedActions.includes('cancel') && (
        <Button
          grow
          isCompact
          tone="secondary"
          label="Cancel"
          onPress={() => openSheet(<CancelViewingSheet slot={viewing} />)}
        />
      )}
      {canMessage && (
        <MessageButton
          homeId={homeId}
          buyerId={isBuyer ? undefined : bookedBy}
          label={isBuyer ? 'Message the seller' : 'Message the buyer'}
          iconSize={allowedActions.length > 0 ? TOUCH_TARGET_SIZE : undefined}
        />
      )}
    </Row>
  );
}
