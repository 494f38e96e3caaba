export * from './access';
export * from './billing';
export * from './catalog';
export * from './labs';
export * from './ledger';
export * from './results';
export * from './suppliers';
export * from './tests';
