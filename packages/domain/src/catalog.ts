export const ITEM_KINDS = ['test', 'panel', 'package'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];
