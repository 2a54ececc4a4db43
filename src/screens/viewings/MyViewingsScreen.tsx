import { useState } from 'react';

import type { Viewing } from '../../api/generated/types.gen';
import { useBuyerViewings } from '../../api/viewings';
import { Notice } from '../../components/Notice';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { UpcomingViewings } from './UpcomingViewings';
import { ViewingActions } from './ViewingActions';
import { ViewingsByDay } from './ViewingsByDay';

function describeOutcome({ status, feedback }: Viewing): string {
  if (status === 'cancelled') {
    return 'Cancelled by the seller';
  }
  return feedback
    ? `You rated it ${feedback.rating} out of 5`
    : 'Not rated yet';
}

function PastViewings() {
  return (
    <ViewingsByDay
      query={useBuyerViewings('past')}
      getDetail={describeOutcome}
      renderExtras={viewing => (
        <>
          {viewing.cancellationReason !== '' && (
            <Notice
              tone="warning"
              icon="calendar-remove-outline"
              message={viewing.cancellationReason}
            />
          )}
          {viewing.allowedActions.length > 0 && (
            <ViewingActions viewing={viewing} />
          )}
        </>
      )}
      empty={
        <BrowsePrompt
          illustration="calendar"
          title="No past viewings"
          message="Homes you've been to see will be listed here, with your notes."
        />
      }
    />
  );
}

export function MyViewingsScreen() {
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  return (
    <Screen>
      <Header title="My Viewings">
        <Segments
          segments={[
            { value: 'upcoming', label: 'Upcoming' },
            { value: 'past', label: 'Past' },
          ]}
          value={period}
          onChange={setPeriod}
        />
      </Header>
      {period === 'upcoming' ? <UpcomingViewings /> : <PastViewings />}
    </Screen>
  );
}
