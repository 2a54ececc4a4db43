import type { Home, HomeStatus } from '../../api/generated/types.gen';
import { useSetHomeStatus } from '../../api/homes';
import { EndSaleSheet } from '../offers/EndSaleSheet';
import { usePulledOutRoleField } from '../offers/usePulledOutRoleField';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';
import { GoOnMarketSheet } from './GoOnMarketSheet';
import { describeStatusChange } from './statusChanges';

interface StatusConfirmSheetProps {
  homeId: string;
  currentStatus: HomeStatus;
  status: HomeStatus;
  hasSaleInProgress?: boolean;
}

export function StatusConfirmSheet({
  homeId,
  currentStatus,
  status,
  hasSaleInProgress = false,
}: StatusConfirmSheetProps) {
  const { title, consequence, confirmation } = describeStatusChange(
    currentStatus,
    status,
  );
  const setHomeStatusMutation = useSetHomeStatus();
  const successOptions = useSheetCompletion(confirmation);
  const { roleField, requireRole } = usePulledOutRoleField();
  const isEndingSale = hasSaleInProgress && status === 'withdrawn';

  function changeStatus() {
    const pulledOutRole = requireRole();
    if (pulledOutRole || !isEndingSale) {
      setHomeStatusMutation.mutate(
        { path: { homeId }, body: { status, pulledOutRole } },
        successOptions,
      );
    }
  }

  return (
    <ConfirmSheet
      title={`${title}?`}
      message={consequence}
      confirmLabel={title}
      isDestructive={status === 'withdrawn'}
      mutation={setHomeStatusMutation}
      onConfirm={changeStatus}
    >
      {isEndingSale && roleField}
    </ConfirmSheet>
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
        hasSaleInProgress={hasSaleInProgress}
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
