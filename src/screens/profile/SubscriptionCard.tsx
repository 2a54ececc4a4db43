import { useNavigation } from '@react-navigation/native';

import { useManageSubscription } from '../../api/subscriptions';
import { Button } from '../../components/Button';
import { Row, SplitRow, Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useToasts } from '../../contexts/ToastContext';
import { useHasPlus } from '../../contexts/usePlusAccess';
import { describeSubscription } from './subscriptionText';

export function SubscriptionCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { showError } = useToasts();
  const { subscription } = useAccount();
  const hasPlus = useHasPlus();
  const manageSubscriptionMutation = useManageSubscription();
  const upgradeButton = (
    <Button
      isCompact
      tone="accent"
      label="Upgrade"
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
  const manageButton = !subscription.isGranted && (
    <Button
      isCompact
      tone="brand"
      label="Manage"
      isLoading={manageSubscriptionMutation.isPending}
      onPress={() =>
        manageSubscriptionMutation.mutate(undefined, { onError: showError })
      }
    />
  );
  return (
    <Row gap="md" style={styles.card}>
      <Logo width={44} />
      <Stack grow>
        <SplitRow trailing={hasPlus ? manageButton : upgradeButton}>
          <Text variant="bodyStrong" color="onBrand">
            Fanlight Plus
          </Text>
          <Text
            variant="caption"
            color={
              hasPlus && subscription.status === 'past_due'
                ? 'accent'
                : 'onBrandMuted'
            }
          >
            {describeSubscription(subscription, hasPlus)}
          </Text>
        </SplitRow>
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.section,
    backgroundColor: colors.brandSurface,
  },
}));
