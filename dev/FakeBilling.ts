import { nanoid } from 'nanoid/non-secure';

import type {
  BillingPlan,
  BillingService,
  BillingStatus,
  PlanPrice,
  PurchaseResult,
  StoreSubscription,
} from '../src/services/vendorServices';

const SECONDS_PER_DAY = 86_400;
const PERIOD_DAYS: Record<BillingPlan, number> = { monthly: 30, annual: 365 };
const PAST_DUE_DAYS = 2;

export class FakeBilling implements BillingService {
  /** The result of each purchase. `failure` also fails Restore and Manage. */
  outcome: PurchaseResult['status'] | 'failure' = 'purchased';
  delayMs = 0;
  status: BillingStatus = 'none';
  private plan: BillingPlan = 'monthly';
  private transactionId = nanoid();

  /** `confirmCancellation` stands in for the store's subscription page. */
  constructor(private readonly confirmCancellation: () => Promise<boolean>) {}

  async getPlans(): Promise<PlanPrice[]> {
    await this.waitForDelay();
    return [
      { plan: 'annual', pricePence: 3999 },
      { plan: 'monthly', pricePence: 499 },
    ];
  }

  async getStatus(): Promise<StoreSubscription> {
    await this.waitForDelay();
    return {
      status: this.status,
      receipt: this.status === 'none' ? null : this.createReceipt(),
    };
  }

  async purchase(plan: BillingPlan): Promise<PurchaseResult> {
    await this.waitForDelay();
    const outcome = this.requireWorkingStore();
    if (outcome !== 'purchased') {
      return { status: outcome };
    }
    this.plan = plan;
    this.status = 'active';
    this.transactionId = nanoid();
    return { status: 'purchased', receipt: this.createReceipt() };
  }

  async restore(): Promise<StoreSubscription> {
    this.requireWorkingStore();
    return this.getStatus();
  }

  async manage(): Promise<void> {
    this.requireWorkingStore();
    if (await this.confirmCancellation()) {
      this.status = 'cancelled';
    }
  }

  private requireWorkingStore(): PurchaseResult['status'] {
    if (this.outcome === 'failure') {
      throw new Error('FakeBilling has outcome=failure');
    }
    return this.outcome;
  }

  private waitForDelay(): Promise<void> {
    return new Promise(resolve => setTimeout(resolve, this.delayMs));
  }

  private createReceipt(): string {
    const remainingDays =
      this.status === 'active' ? PERIOD_DAYS[this.plan] : -PAST_DUE_DAYS;
    const periodEnd =
      Math.floor(Date.now() / 1000) + remainingDays * SECONDS_PER_DAY;
    return `fake:${this.plan}:${this.status}:${periodEnd}:${this.transactionId}`;
  }
}
