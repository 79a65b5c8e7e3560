export type PaymentCallables = Record<never, never>;

export type PaymentErrorCode = never;
