/** Timestamps are epoch milliseconds. expiresAt is the end of the paid period. */
export type Entitlement = { checkedAt: number } & ({ premium: true; expiresAt: number } | { premium: false });

/** price and terms are localized by the subscription service and shown unchanged. */
export type Plan = { price: string; period: 'month' | 'year'; terms: string };

export type PurchaseAction = 'subscribe' | 'restore';

export type PurchaseOutcome = 'subscribed' | 'cancelled' | 'restored' | 'nothingToRestore' | 'failed';
