export * from './codes';
export * from './gst-states';
export * from './gstin';
export { typedLine } from './lines';
export * from './names';
export * from './numbers';
export * from './phone';
export * from './plates';
export { toAsciiDigits } from './text';
