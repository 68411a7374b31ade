import { addMonths, monthStart } from '@urjapath/domain/spending';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '@/i18n';
import { RoundControl } from './round-control';
import { Row } from './stack';
import { Text } from './text';

/** Months are YYYY-MM. */
interface Props {
  month: string;
  minMonth?: string;
  maxMonth: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, minMonth = '', maxMonth, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Text variant="title" grow aria-live="polite">
        {formatMonth(monthStart(month))}
      </Text>
      <RoundControl
        icon="chevron-back"
        label={t('spending.earlier')}
        disabled={month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <RoundControl
        icon="chevron-forward"
        label={t('spending.later')}
        disabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
