import { officePolicy } from '@urjapath/domain/policy';
import { InvalidArgumentError, Option } from 'commander';

function parseReason(value: string): string {
  const reason = value.trim();
  if (reason.length === 0 || reason.length > officePolicy.maxReasonLength) {
    throw new InvalidArgumentError(`It must have 1 to ${officePolicy.maxReasonLength} characters.`);
  }
  return reason;
}

export function createReasonOption(): Option {
  return new Option('--reason <text>', 'why, for the back office’s change log').argParser(
    parseReason,
  );
}
