/** Timestamps are epoch milliseconds. */
export type Entitlement = {
  premium: boolean;
  /** The end of the paid period. Absent when premium is false. */
  expiresAt?: number;
  checkedAt: number;
};

/** price and terms are localized by the subscription service and shown unchanged. */
export type Plan = { price: string; period: 'month' | 'year'; terms: string };
