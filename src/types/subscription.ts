/** @file The handle that ends a subscription or cancels a timer. */

export type Unsubscribe = () => void;
