import type { Billing } from '@/services/interfaces/billing';

export class FakeBilling implements Billing {
  purchaseOutcome: 'succeed' | 'cancel' | 'fail' | 'unavailable' = 'succeed';
}
