import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import { PlaceholderAd } from './PlaceholderAd';

export function createFakeVendorServices(
  confirmCancellation: () => Promise<boolean>,
) {
  return {
    billing: new FakeBilling(confirmCancellation),
    push: new FakePush(),
    AdSlot: PlaceholderAd,
    supportEmail: 'support@fanlight.example',
  };
}
