import { useState } from 'react';

import type { ReportReason, ReportTarget } from '../../api/generated/types.gen';
import { zReportReason, zReportRequest } from '../../api/generated/zod.gen';
import { useCreateReport } from '../../api/safety';
import { ChoiceField } from '../forms/ChoiceField';
import type { MenuItem } from '../sheets/MenuSheet';
import { TextSheet } from '../sheets/TextSheet';
import { useSheetCompletion } from '../sheets/useSheetCompletion';

const REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Scam or fraud',
  inaccurate: 'Misleading',
  abusive: 'Abusive',
  other: 'Something else',
};

export function ReportSheet({
  title,
  ...target
}: {
  title: string;
  targetType: ReportTarget;
  targetId: string;
}) {
  const createReportMutation = useCreateReport();
  const successOptions = useSheetCompletion("Thanks. We'll look into it.");
  const [reason, setReason] = useState<ReportReason>('other');
  return (
    <TextSheet
      title={title}
      message="Fanlight will review it. The other person isn't told who reported it."
      label="Details (optional)"
      schema={zReportRequest.shape.details.unwrap()}
      confirmLabel="Send report"
      mutation={createReportMutation}
      onSubmit={details =>
        createReportMutation.mutate(
          { body: { ...target, reason, details } },
          successOptions,
        )
      }
    >
      <ChoiceField
        label="What's wrong?"
        options={zReportReason.options}
        getLabel={option => REASON_LABELS[option]}
        value={reason}
        onChange={setReason}
      />
    </TextSheet>
  );
}

export function createReportMenuItem(
  title: string,
  targetType: ReportTarget,
  targetId: string,
): MenuItem {
  return {
    title,
    icon: 'flag-outline',
    tone: 'secondary',
    sheet: (
      <ReportSheet title={title} targetType={targetType} targetId={targetId} />
    ),
  };
}
