import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Centered } from '@/components/centered';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Outcome } from '@/components/outcome';
import { Page } from '@/components/page';
import { useExternalLink } from '@/hooks/use-external-link';

export function UpdateScreen({ isTab }: { isTab: boolean }) {
  const { t } = useTranslation();
  const openLink = useExternalLink();
  return (
    <Page
      tab={isTab}
      title={t('update.title')}
      footer={
        <Footer>
          <Button
            icon="open-outline"
            label={t('update.action')}
            onPress={() => openLink('store')}
          />
        </Footer>
      }
    >
      <Centered>
        <Outcome
          tone="blue"
          icon="arrow-up"
          title={t('update.headline')}
          message={t('update.message')}
        />
        <Note tone="green" message={t('update.paidOrders')} />
      </Centered>
    </Page>
  );
}
