export * from './access';
export * from './billing';
export * from './catalog';
export * from './labs';
export * from './ledger';
export * from './suppliers';
