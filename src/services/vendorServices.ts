import type { ComponentType } from 'react';

import type { LocalNotification, Unsubscribe } from './deviceServices';

export type BillingPlan = 'monthly' | 'annual';
export type BillingStatus = 'active' | 'past_due' | 'cancelled' | 'none';

export interface PlanPrice {
  plan: BillingPlan;
  pricePence: number;
}

export interface StoreSubscription {
  status: BillingStatus;
  /** Null when `status` is `none`. */
  receipt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'pending' }
  | { status: 'abandoned' };

/** Every method rejects when the store fails. */
export interface BillingService {
  /** Resolves to an empty list when the build has no store. */
  getPlans(): Promise<PlanPrice[]>;
  getStatus(): Promise<StoreSubscription>;
  purchase(plan: BillingPlan): Promise<PurchaseResult>;
  restore(): Promise<StoreSubscription>;
  /** Opens the store's subscription page and resolves when the user returns. */
  manage(): Promise<void>;
}

export interface PushService {
  /** Resolves to the device's push token, or null when registration is refused. */
  register(): Promise<string | null>;
  onMessage(listener: (message: LocalNotification) => void): Unsubscribe;
}

export type AdSlot = ComponentType;

export interface VendorServices {
  billing: BillingService;
  push: PushService;
  /** Null when the build has no ad provider. */
  AdSlot: AdSlot | null;
}
