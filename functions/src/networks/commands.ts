// What charging asks of a network. What comes of it is told through the topics in reports.ts.

export { pullSession } from './session-pull';
export { blockToken, requestStart } from './start';
export { requestStop } from './stop';
