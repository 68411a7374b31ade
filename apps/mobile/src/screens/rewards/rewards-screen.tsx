import { useNavigation } from '@react-navigation/native';
import { groupDigits } from '@urjapath/domain/languages';
import { rewardPolicy } from '@urjapath/domain/policy';
import type { RewardEntry } from '@urjapath/domain/rewards';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Drawing } from '@/components/drawings/drawing';
import { FeatureCard } from '@/components/feature-card';
import { ItemRow } from '@/components/item-row';
import { orderIcons } from '@/components/orders/order-icons';
import { useFindStation } from '@/components/orders/use-find-station';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { SectionHeading } from '@/components/section-heading';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { usePagedRequest } from '@/hooks/use-paged-request';
import { useProfile } from '@/hooks/use-profile';
import { useRefreshOnChange } from '@/hooks/use-refresh';
import { formatFullDate, joinFacts, sentence } from '@/i18n';

function Balance() {
  const { t } = useTranslation();
  const count = useProfile().data?.rewardPoints;
  return (
    <FeatureCard>
      <Row gap="md">
        <Stack gap="none" grow>
          <Text>{t('rewards.balance')}</Text>
          <Text variant="hero">{count === undefined ? '–' : t('rewards.points', { count })}</Text>
        </Stack>
        <Drawing name="gift" size={72} />
      </Row>
      <Text variant="note">
        {sentence('rewards.rule', { stepPaise: rewardPolicy.paisePerPoint })}
      </Text>
    </FeatureCard>
  );
}

function Entry({ entry }: { entry: RewardEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { points, reason, purchaseId, kind, title, createdAt } = entry;
  const tone = points > 0 ? 'green' : 'grey';
  return (
    <Card onPress={() => navigation.navigate('Receipt', { purchaseId })}>
      <ItemRow
        icon={orderIcons[kind]}
        tone={tone}
        title={title}
        detail={joinFacts([t(`rewards.reasons.${reason}`), formatFullDate(createdAt)])}
      >
        <Text
          variant="section"
          color={tone}
        >{`${points > 0 ? '+' : '−'}${groupDigits(Math.abs(points))}`}</Text>
      </ItemRow>
    </Card>
  );
}

export function RewardsScreen() {
  const { t } = useTranslation();
  const list = usePagedRequest('rewards.ledger', {});
  // A refund takes points back with no alert.
  useRefreshOnChange(useProfile().data?.rewardPoints, list.retry);
  const action = useFindStation();
  return (
    <Page scroll={false} title={t('rewards.title')} stale={list.stale}>
      <PagedList
        list={list}
        header={
          <Stack>
            <Balance />
            {!!list.data?.length && <SectionHeading title={t('rewards.history')} />}
          </Stack>
        }
        empty={{ drawing: 'charge', title: t('rewards.none'), message: t('rewards.empty'), action }}
        cardOf={(entry) => <Entry entry={entry} />}
      />
    </Page>
  );
}
