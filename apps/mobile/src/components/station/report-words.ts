import { queuePolicy } from '@urjapath/domain/policy';
import type { Tone } from '@urjapath/tokens';
import { i18n } from '@/i18n';

export function formatWait(minutes: number): string {
  if (minutes === 0) return i18n.t('queue.none');
  const isLongest = minutes === queuePolicy.waitChoices.at(-1);
  return i18n.t('queue.wait', { minutes: isLongest ? `${minutes}+` : minutes });
}

export function getWaitTone(minutes: number): Tone {
  if (minutes === 0) return 'green';
  return minutes < queuePolicy.longWaitMinutes ? 'amber' : 'red';
}
