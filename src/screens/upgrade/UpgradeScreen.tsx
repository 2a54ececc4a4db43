import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import {
  useRestorePurchase,
  type BillingOutcome,
} from '../../api/subscriptions';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { LegalLinks } from '../../components/LegalLinks';
import { HeaderSurface } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../contexts/ToastContext';
import { useHasPlus } from '../../contexts/usePlusAccess';
import type { ScreenProps } from '../../navigation/routes';
import { PlusBenefits } from './PlusBenefits';
import { PurchasePanel } from './PurchasePanel';

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const homeId = route.params?.homeId;
  const { showSuccess, showFailure, showError } = useToasts();
  const restorePurchaseMutation = useRestorePurchase();
  const hasPlus = useHasPlus();

  useEffect(() => {
    if (!hasPlus) {
      return;
    }
    showSuccess('You have Fanlight Plus');
    if (homeId) {
      navigation.popTo('HomeDetail', { homeId, isJustUnlocked: true });
    } else {
      navigation.goBack();
    }
  }, [hasPlus, homeId, navigation, showSuccess]);

  function reportRestoration(outcome: BillingOutcome) {
    if (outcome !== 'active') {
      showFailure('We found no active purchase to restore.');
    }
  }

  return (
    <Screen hasDarkTop background="brandSurface">
      <HeaderSurface color="brandSurface">
        <Row justify="space-between">
          <IconButton
            tone="brand"
            icon="close"
            label="Close"
            onPress={() => navigation.goBack()}
          />
          <TextButton
            label={restorePurchaseMutation.isPending ? 'Restoring…' : 'Restore'}
            color="onBrand"
            onPress={() =>
              restorePurchaseMutation.mutate(undefined, {
                onSuccess: reportRestoration,
                onError: showError,
              })
            }
          />
        </Row>
      </HeaderSurface>
      <ScrollBody>
        <Stack gap="lg" style={styles.content}>
          <PlusBenefits />
          <PurchasePanel />
          <Stack>
            <Text variant="label" color="onBrandMuted" align="center">
              Renews until you cancel. Selling is always free.
            </Text>
            <LegalLinks color="onBrandMuted" />
          </Stack>
        </Stack>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20 } });
