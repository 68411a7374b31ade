export {
  isDefinite,
  toFailure as failureOf,
  toOutcome as outcomeOf,
  type Outcome,
} from '@urjapath/api';
