import type { Tone } from '@urjapath/tokens';
import {
  alertCircleOutline,
  checkmarkCircleOutline,
  informationCircleOutline,
  warningOutline,
} from 'ionicons/icons';
import type { ReactNode } from 'react';
import { toneClasses } from '../theme/tokens';
import { Icon } from './icon';

const ICONS: Record<Tone, string> = {
  green: checkmarkCircleOutline,
  blue: informationCircleOutline,
  grey: informationCircleOutline,
  amber: warningOutline,
  red: alertCircleOutline,
};

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <div
      role={tone === 'red' ? 'alert' : 'status'}
      className={`flex items-start gap-2.5 rounded-xl p-3 ${toneClasses[tone]}`}
    >
      <Icon icon={ICONS[tone]} className="text-xl" />
      <div className="min-w-0 font-medium">{children}</div>
    </div>
  );
}
