import { CHAIN_POSITION_LABELS, FUNDING_LABELS } from '../../constants/labels';
import type { BuyingPosition } from '../../utils/buyerText';
import { formatCount } from '../../utils/text';
import { Row } from '../Layout';
import { Pill } from '../Pill';

export function BuyerPills({
  position,
  pullOutCount,
}: {
  position: BuyingPosition;
  pullOutCount: number;
}) {
  const { funding, chainPosition } = position;
  return (
    <Row gap="xs" wrap>
      {funding && (
        <Pill
          label={FUNDING_LABELS[funding]}
          tone={funding === 'mortgage_needed' ? 'neutral' : 'success'}
        />
      )}
      {chainPosition && (
        <Pill
          label={CHAIN_POSITION_LABELS[chainPosition]}
          tone={chainPosition === 'home_to_sell' ? 'neutral' : 'success'}
        />
      )}
      <Pill
        label={formatCount(pullOutCount, 'pull-out')}
        tone={pullOutCount > 0 ? 'error' : 'neutral'}
      />
    </Row>
  );
}
