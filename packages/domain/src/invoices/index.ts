export { typedBilling } from './billing';
export * from './draft';
export * from './model';
export * from './numbers';
export * from './seller';
export * from './tax';
