export * from './age';
export * from './catalog';
export * from './labDay';
export * from './ledger';
export * from './money';
export * from './outcome';
export * from './permissions';
export * from './reportStage';
