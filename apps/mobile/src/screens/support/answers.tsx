import { useState } from 'react';
import { Icon, type IconName } from '@/components/icon';
import { MenuGroup } from '@/components/menu-group';
import { Row, Stack } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';
import type { Article } from './articles';

function Answer({ article, startOpen }: { article: Article; startOpen: boolean }) {
  const { space } = useTheme();
  const [toggled, setOpen] = useState<boolean>();
  const open = toggled ?? startOpen;
  return (
    <Stack gap="none">
      <Tappable aria-label={article.question} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row>
          <Text bold grow>
            {article.question}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="quiet" />
        </Row>
      </Tappable>
      {open && <Text style={{ paddingBottom: space.sm }}>{article.answer}</Text>}
    </Stack>
  );
}

interface Props {
  icon: IconName;
  title: string;
  articles: Article[];
  openFirst?: boolean;
}

/** A card of questions that open in place. */
export function Answers({ articles, openFirst = false, ...heading }: Props) {
  return (
    <MenuGroup {...heading}>
      {articles.map((article, index) => (
        <Answer key={article.id} article={article} startOpen={openFirst && index === 0} />
      ))}
    </MenuGroup>
  );
}
