export * from './barcode';
export * from './checkDefinition';
export * from './definitions';
export * from './flags';
export { FORMULA_NAMES, type FormulaName } from './formulas';
