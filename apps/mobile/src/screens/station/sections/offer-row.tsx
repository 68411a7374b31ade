import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/divider';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { OfferPill, type OfferTagProps } from './offer-tag';

interface Props extends OfferTagProps {
  icon: IconName;
  title: string;
  /** How long ago the status was reported, already formatted. */
  age: string;
  /** Reports and actions, beneath the row. */
  children?: ReactNode;
}

/** A fuel or a battery pack: its name and price, over its status. Both lines wrap. */
export function OfferRow({ icon, title, price, age, children, ...offer }: Props) {
  const { t } = useTranslation();
  const isUsable = offer.status === 'available' && offer.stationStatus !== 'closed';
  return (
    <>
      <Stack gap="sm">
        <Row gap="md">
          <IconTile icon={icon} tone={isUsable ? 'green' : 'grey'} />
          <Stack gap="xs" grow>
            <Row gap="xs" spread wrap>
              <Text bold>{title}</Text>
              <Text bold>{price}</Text>
            </Row>
            <Row gap="xs" spread wrap>
              <OfferPill {...offer} />
              <Text variant="note" color="quiet">
                {t('station.updated', { age })}
              </Text>
            </Row>
          </Stack>
        </Row>
        {children}
      </Stack>
      <Divider />
    </>
  );
}
