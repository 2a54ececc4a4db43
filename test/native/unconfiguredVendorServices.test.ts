import { unconfiguredVendorServices } from '../../src/services/unconfiguredVendorServices';

const { billing, push } = unconfiguredVendorServices;

test('offers no plans', async () => {
  expect(await billing.getPlans()).toEqual([]);
});

test.each(['getStatus', 'restore'] as const)(
  '%s finds no subscription',
  async method => {
    expect(await billing[method]()).toEqual({ status: 'none', receipt: null });
  },
);

test('rejects a purchase', async () => {
  await expect(billing.purchase('monthly')).rejects.toThrow(
    'no billing provider',
  );
});

test('rejects managing a subscription', async () => {
  await expect(billing.manage()).rejects.toThrow('no billing provider');
});

test('registers no push token', async () => {
  expect(await push.register()).toBeNull();
});
