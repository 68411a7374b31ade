export * from './cart';
export * from './model';
export { localText, productDetails, typedAddress } from './schemas';
