// The primitives that know of reads, forms and the session.
export { BranchPicker, BranchSheet } from './BranchPicker';
export { DraftNotice, SaveButton, SaveNotice } from './FormViews';
export { Loaded, PagedScreen, ReadFallback, ReadNotice } from './ReadViews';
export * from './period';
