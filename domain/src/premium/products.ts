export const PRODUCT_IDS = ['5d', '10d', 'monthly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PASS_DAY_COUNTS = { '5d': 5, '10d': 10 } as const;

export const STORE_NAMES = ['app-store', 'play-store'] as const;

export type StoreName = (typeof STORE_NAMES)[number];

export function isProductId(value: unknown): value is ProductId {
  return PRODUCT_IDS.some((productId) => productId === value);
}
