import type { Billing } from '../interfaces/billing';

export const unavailableBilling: Billing = {};
