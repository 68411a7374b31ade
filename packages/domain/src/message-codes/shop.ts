import type { AttentionTable } from './remedy';

export type ShopErrorCode =
  | 'goods_unavailable'
  | 'goods_short'
  | 'goods_price_changed'
  | 'goods_dispatched'
  | 'stock_below_zero';

export type ShopAlertCode =
  'goods_placed' | 'goods_shipped' | 'goods_completed' | 'goods_cancelled';

export const shopAttention = {
  order_stuck: 'settle_order',
} satisfies AttentionTable;
