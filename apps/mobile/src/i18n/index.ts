export * from './format';
export { i18n } from './instance';
export { describeFailure, sentence } from './sentences';
