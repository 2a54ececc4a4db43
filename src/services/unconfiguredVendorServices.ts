import type { StoreSubscription, VendorServices } from './vendorServices';

const NO_SUBSCRIPTION: StoreSubscription = { status: 'none', receipt: null };

function rejectStoreRequest(): Promise<never> {
  return Promise.reject(new Error('This build has no billing provider'));
}

/** The vendor services of a build with no billing, push or ad provider. */
export const unconfiguredVendorServices: VendorServices = {
  billing: {
    getPlans: () => Promise.resolve([]),
    getStatus: () => Promise.resolve(NO_SUBSCRIPTION),
    purchase: rejectStoreRequest,
    restore: () => Promise.resolve(NO_SUBSCRIPTION),
    manage: rejectStoreRequest,
  },
  push: {
    register: () => Promise.resolve(null),
    onMessage: () => () => undefined,
  },
  AdSlot: null,
};
