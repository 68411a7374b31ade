import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { joinFacts } from '@/i18n';
import type { InvoiceContent } from './invoice-content';

export function InvoiceCards({ content }: { content: InvoiceContent }) {
  const { t } = useTranslation();
  const lines = content.lineItems.map(({ description, code, quantity, amount }) => ({
    label: description,
    detail: joinFacts([quantity, code && `${t('invoice.code')} ${code}`]),
    value: amount,
  }));
  return (
    <>
      <Card>
        {content.parties.map(({ role, name, details }) => (
          <Stack key={role} gap="none">
            <Text variant="note" bold color="green">
              {role}
            </Text>
            <Text variant="lead" bold>
              {name}
            </Text>
            {details.map((line) => (
              <Text key={line} selectable>
                {line}
              </Text>
            ))}
          </Stack>
        ))}
      </Card>
      <Card>
        {lines.length > 0 && (
          <>
            <FactRows facts={[...lines, ...content.taxes]} />
            <Divider />
          </>
        )}
        <Row spread role="group" aria-label={content.total.label}>
          <Text variant="lead" bold grow>
            {content.total.label}
          </Text>
          <Text variant="title">{content.total.value}</Text>
        </Row>
        {content.prepayment.length > 0 && <FactRows facts={content.prepayment} />}
      </Card>
      <Card>
        <FactRows facts={content.metadata} />
      </Card>
      <Text variant="note" color="quiet" center>
        {content.remarks.join(' ')}
      </Text>
    </>
  );
}
