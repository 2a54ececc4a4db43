import { useNavigation } from '@react-navigation/native';

import { useManageSubscription } from '../../api/subscriptions';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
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
  const management = useManageSubscription();
  return (
    <Row gap="md" style={styles.card}>
      <Logo width={44} />
      <Stack grow>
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
      </Stack>
      {!hasPlus && (
        <Button
          isCompact
          tone="accent"
          label="Upgrade"
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
      {hasPlus && !subscription.isGranted && (
        <Button
          isCompact
          tone="brand"
          label="Manage"
          isLoading={management.isPending}
          onPress={() => management.mutate(undefined, { onError: showError })}
        />
      )}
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
