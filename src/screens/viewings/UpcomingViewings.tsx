import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns';

import type { Viewing, ViewingRequest } from '../../api/generated/types.gen';
import { usePagedItems } from '../../api/paging';
import {
  useBuyerViewings,
  useViewingRequests,
  useWithdrawViewingRequest,
} from '../../api/viewings';
import { Button } from '../../components/Button';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { useToasts } from '../../contexts/ToastContext';
import { formatDate } from '../../utils/dates';
import { getHomeTitle } from '../../utils/homeText';
import { formatCount } from '../../utils/text';
import { ViewingActions } from './ViewingActions';
import { describeViewingAddress, ViewingRow } from './ViewingRow';
import { ViewingsByDay } from './ViewingsByDay';

const TIGHT_GAP_MINUTES = 30;

function GapWarning({
  viewing,
  nextViewing,
}: {
  viewing: Viewing;
  nextViewing: Viewing;
}) {
  const gapMinutes = differenceInMinutes(nextViewing.startsAt, viewing.endsAt);
  const message =
    gapMinutes === 0
      ? 'The next one starts as this one ends'
      : `Only ${formatCount(gapMinutes, 'minute')} until the next one`;
  return (
    gapMinutes < TIGHT_GAP_MINUTES && (
      <Notice tone="warning" icon="walk" message={message} />
    )
  );
}

function FeedbackPrompt({ viewing }: { viewing: Viewing }) {
  const navigation = useNavigation();
  return (
    <Section isList>
      <ListRow
        leading={<HomeThumbnail home={viewing.home} />}
        title={`How was ${getHomeTitle(viewing.home)}?`}
        subtitle={`Viewed ${formatDate(viewing.date, 'shortDay')}`}
        trailing={
          <Button
            isCompact
            tone="success"
            label="Rate"
            onPress={() =>
              navigation.navigate('FeedbackForm', { slotId: viewing.id })
            }
          />
        }
      />
    </Section>
  );
}

function PendingRequest({ request }: { request: ViewingRequest }) {
  const navigation = useNavigation();
  const { showError } = useToasts();
  const withdrawViewingRequestMutation = useWithdrawViewingRequest();
  return (
    <Section
      title={formatDate(request.date, 'longDay')}
      trailing={<Pill tone="warning" label="Awaiting reply" />}
    >
      <ViewingRow
        viewing={request}
        detail="You suggested this"
        onPress={() =>
          navigation.navigate('HomeDetail', { homeId: request.home.id })
        }
      />
      <Button
        isCompact
        tone="secondary"
        label="Withdraw suggestion"
        isLoading={withdrawViewingRequestMutation.isPending}
        onPress={() =>
          withdrawViewingRequestMutation.mutate(
            { path: { requestId: request.id } },
            { onError: showError },
          )
        }
      />
    </Section>
  );
}

export function UpcomingViewings() {
  const viewingsQuery = useBuyerViewings('upcoming');
  const unratedViewing = usePagedItems(useBuyerViewings('past')).find(
    viewing =>
      viewing.allowedActions.includes('leave_feedback') &&
      viewing.home.cardType === 'full',
  );
  const requestsQuery = useViewingRequests();
  const requests = usePagedItems(requestsQuery).map(request => (
    <PendingRequest key={request.id} request={request} />
  ));
  return (
    <ViewingsByDay
      query={viewingsQuery}
      relatedQueries={[requestsQuery]}
      getDetail={viewing => describeViewingAddress(viewing.home)}
      renderExtras={(viewing, index, nextViewing) => (
        <>
          {viewing.buyerNote ? (
            <Notice icon="note-text-outline" message={viewing.buyerNote} />
          ) : null}
          {index === 0 && <ViewingActions viewing={viewing} />}
          {nextViewing && (
            <GapWarning viewing={viewing} nextViewing={nextViewing} />
          )}
        </>
      )}
      header={unratedViewing && <FeedbackPrompt viewing={unratedViewing} />}
      footer={requests}
      empty={
        requests.length > 0 ? (
          <>{requests}</>
        ) : (
          <BrowsePrompt
            illustration="calendar"
            title="No viewings booked"
            message="Pick a time on any home for sale, and it's booked in one tap."
          />
        )
      }
    />
  );
}
