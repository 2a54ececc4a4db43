import { useNavigation } from '@react-navigation/native';

import type { SaleProgress } from '../../api/generated/types.gen';
import { SALE_STEP_LABELS } from '../../constants/labels';
import { Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Panel } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function SaleProgressPanel({ sale }: { sale: SaleProgress }) {
  const navigation = useNavigation();
  const completedCount = sale.steps.filter(step => step.completedAt).length;
  const nextStep = sale.steps.find(step => !step.completedAt);
  return (
    <Touchable onPress={() => navigation.navigate('Sale', { saleId: sale.id })}>
      <Panel>
        <Row>
          <Text grow variant="captionStrong">
            {nextStep
              ? `Next: ${SALE_STEP_LABELS[nextStep.step].toLowerCase()}`
              : 'Every step is done'}
          </Text>
          <Text variant="caption" color="textMuted">
            {completedCount} of {sale.steps.length} steps
          </Text>
        </Row>
        <ProgressBar
          label="Sale progress"
          fraction={completedCount / sale.steps.length}
        />
      </Panel>
    </Touchable>
  );
}
