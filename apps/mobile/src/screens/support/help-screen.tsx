import { PLATFORM } from '@urjapath/domain/flags';
import { helpSearch, ticketCategories } from '@urjapath/domain/support';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { HelplineButton } from '@/components/helpline-button';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { useFlags } from '@/hooks/use-flags';
import type { ScreenProps } from '@/types/navigation';
import { Answers } from './answers';
import { useArticles } from './articles';
import { categoryIcons } from './categories';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const grievanceContact = useFlags().settings?.grievanceContact;
  const articles = useArticles();
  const search = useMemo(() => helpSearch(articles), [articles]);
  const [text, setText] = useState('');
  const found = text.trim() ? search(text) : null;

  return (
    <Page title={t('help.title')} inset>
      <Field
        icon="search"
        label={t('help.search')}
        placeholder={t('help.example')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {found && (
        <Answers
          icon="bulb-outline"
          title={t('help.results', { count: found.length })}
          articles={found}
          openFirst
        />
      )}
      {found?.length === 0 && <Note message={t('help.noResults')} />}
      <Card tone="green" flat>
        <ItemRow
          icon="help-buoy-outline"
          title={t('help.contact.title')}
          detail={t('help.contact.detail')}
        />
        <Button
          small
          icon="chatbubble-ellipses-outline"
          label={t('support.write')}
          onPress={() => navigation.navigate('NewTicket', { category: found?.[0]?.category })}
        />
        <HelplineButton operatorId={PLATFORM} />
      </Card>
      {!found &&
        ticketCategories.map((category) => (
          <Answers
            key={category}
            icon={categoryIcons[category]}
            title={t(`support.categories.${category}`)}
            articles={articles.filter((article) => article.category === category)}
          />
        ))}
      <Note tone="amber" message={t('help.emergency')} />
      {!!grievanceContact && (
        <Card>
          <SectionHeading icon="megaphone-outline" title={t('help.grievance.title')} />
          <Text>{t('help.grievance.message')}</Text>
          <Text bold selectable>
            {grievanceContact}
          </Text>
        </Card>
      )}
    </Page>
  );
}
