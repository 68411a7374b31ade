/**
 * What resolving an item does. With `settle_order`, a driver's money is held, so the item can be
 * dismissed only once its order has ended. A dismissed item comes back if its cause does.
 */
export type Remedy = 'retry_refund' | 'retry_task' | 'resume_sales' | 'settle_order' | 'dismiss';

/** A subject's attention kinds, each with its remedy. */
export type AttentionTable = Record<string, Remedy>;
