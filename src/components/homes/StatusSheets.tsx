import type {
  Home,
  HomeStatus,
  StatusChange,
} from '../../api/generated/types.gen';
import { useSetHomeStatus } from '../../api/homes';
import { EndSaleSheet } from '../offers/EndSaleSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';
import { GoOnMarketSheet } from './GoOnMarketSheet';
import { describeStatusChange } from './statusChanges';

export function StatusConfirmSheet({
  homeId,
  currentStatus,
  status,
}: {
  homeId: string;
  currentStatus: HomeStatus;
  status: HomeStatus;
}) {
  const { title, consequence, confirmation } = describeStatusChange(
    currentStatus,
    status,
  );
  const setStatus = useSetHomeStatus();
  const completion = useSheetCompletion(confirmation);
  // Withdrawing a home ends any sale by the seller's choice.
  const body: StatusChange =
    status === 'withdrawn' ? { status, pulledOutRole: 'seller' } : { status };
  return (
    <ConfirmSheet
      title={`${title}?`}
      message={consequence}
      confirmLabel={title}
      isDestructive={status === 'withdrawn'}
      mutation={setStatus}
      onConfirm={() => setStatus.mutate({ path: { homeId }, body }, completion)}
    />
  );
}

export function StatusMenuSheet({
  home,
  hasSaleInProgress,
}: {
  home: Home;
  hasSaleInProgress?: boolean;
}) {
  function createSheet(status: HomeStatus) {
    if (status === 'on_market' && hasSaleInProgress) {
      return <EndSaleSheet homeId={home.id} myRole="seller" />;
    }
    if (status === 'on_market' && home.status !== 'under_offer') {
      return <GoOnMarketSheet home={home} />;
    }
    return (
      <StatusConfirmSheet
        homeId={home.id}
        currentStatus={home.status}
        status={status}
      />
    );
  }

  const items = home.allowedStatuses.map((status): MenuItem => {
    const { title, icon, summary } = describeStatusChange(home.status, status);
    return {
      title,
      icon,
      subtitle: summary,
      tone: status === 'withdrawn' ? 'error' : 'success',
      sheet: createSheet(status),
    };
  });
  return home.status === 'draft' ? (
    <MenuSheet
      title="How do you want to list?"
      message="Both are free, and you can switch at any time."
      items={items}
    />
  ) : (
    <MenuSheet title="Change status" items={items} />
  );
}
