import { formatAmount, type Paise } from '@urjapath/domain/money';
import { ItemText } from '../../components/lists';

interface AmountRowProps {
  label: string;
  note?: string;
  amountPaise: Paise;
}

export function AmountRow({ label, note, amountPaise }: AmountRowProps) {
  return (
    <span className="flex min-h-12 grow items-center justify-between gap-3 py-2">
      <ItemText title={label} subtitle={note} />
      <span className="shrink-0 text-heading tabular-nums">{formatAmount(amountPaise)}</span>
    </span>
  );
}

export function TotalRow(props: AmountRowProps) {
  return (
    <div
      role="group"
      aria-label={props.label}
      className="rounded-xl bg-inset px-3 text-base font-bold"
    >
      <AmountRow {...props} />
    </div>
  );
}
