import { useNavigation } from '@react-navigation/native';

import type { Home, Interest } from '../../api/generated/types.gen';
import { useRegisterInterest } from '../../api/interests';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MessageButton } from '../../components/people/MessageButton';
import { Footer } from '../../components/screen/Footer';
import { Text } from '../../components/Text';
import { CONTROL_HEIGHT } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { InterestNoteSheet } from './InterestNoteSheet';
import { MakeOfferSheet } from './MakeOfferSheet';

function describeAvailability(home: Home): string | null {
  if (home.status === 'off_market') {
    return home.interestCount > 0
      ? `${formatCount(home.interestCount, 'buyer has', 'buyers have')} registered interest`
      : "Be the first on the owner's list";
  }
  if (home.myBooking) {
    return `You're viewing on ${formatDateTime(home.myBooking.startsAt)}`;
  }
  return (
    home.bookingOpensAt &&
    `Booking opens to everyone on ${formatDateTime(home.bookingOpensAt)}`
  );
}

function InterestButton({ home }: { home: Home }) {
  const { openSheet } = useSheets();
  const { showError } = useToasts();
  const { haptics } = useServices();
  const registerInterestMutation = useRegisterInterest();
  const openNoteSheet = (note: string) =>
    openSheet(<InterestNoteSheet homeId={home.id} note={note} />);
  const { myInterest } = home;

  function confirmRegistration({ note }: Interest) {
    haptics.triggerFeedback('success');
    openNoteSheet(note);
  }

  if (myInterest) {
    return (
      <Button
        grow
        tone="success"
        icon="check"
        label="Interest registered"
        onPress={() => openNoteSheet(myInterest.note)}
      />
    );
  }
  return (
    <Button
      grow
      label="Register interest"
      isLoading={registerInterestMutation.isPending}
      onPress={() =>
        registerInterestMutation.mutate(
          { path: { homeId: home.id }, body: {} },
          { onSuccess: confirmRegistration, onError: showError },
        )
      }
    />
  );
}

function OfferButton({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const offerId = home.myOfferId;
  if (offerId) {
    return (
      <Button
        grow
        tone="secondary"
        label="Your offer"
        onPress={() => navigation.navigate('Offer', { offerId })}
      />
    );
  }
  return (
    home.allowedActions.includes('make_offer') && (
      <Button
        grow
        tone="secondary"
        label="Make offer"
        onPress={() => openSheet(<MakeOfferSheet home={home} />)}
      />
    )
  );
}

function ViewingButton({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { myBooking } = home;
  if (myBooking) {
    return (
      <Button
        grow
        label="Your viewing"
        onPress={() => navigation.navigate('Viewing', { slotId: myBooking.id })}
      />
    );
  }
  return (
    home.allowedActions.includes('book_viewing') && (
      <Button
        grow
        label="Book viewing"
        onPress={() => navigation.navigate('BookViewing', { homeId: home.id })}
      />
    )
  );
}

export function HomeActions({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { allowedActions } = home;
  const availability = describeAvailability(home);
  const hasMainAction =
    home.myOfferId !== null ||
    home.myBooking !== null ||
    allowedActions.some(action => action !== 'message');

  if (allowedActions.includes('manage')) {
    return (
      <Footer>
        <Button
          label="Manage this home"
          onPress={() => navigation.navigate('ManageHome', { homeId: home.id })}
        />
      </Footer>
    );
  }
  if (!hasMainAction && allowedActions.length === 0) {
    return null;
  }
  return (
    <Footer>
      {availability && (
        <Text variant="caption" color="textMuted" align="center">
          {availability}
        </Text>
      )}
      <Row wrap>
        {allowedActions.includes('message') && (
          <MessageButton
            homeId={home.id}
            label="Message"
            iconSize={hasMainAction ? CONTROL_HEIGHT : undefined}
          />
        )}
        {allowedActions.includes('register_interest') && (
          <InterestButton home={home} />
        )}
        <OfferButton home={home} />
        <ViewingButton home={home} />
      </Row>
    </Footer>
  );
}
