import MiniSearch from 'minisearch';
import { typedWords, wordsOf } from '../spelling';

export interface HelpArticle {
  id: string;
  question: string;
  answer: string;
  /** Other words that people use for the same trouble. */
  keywords: string;
}

/** An article that only shares "the" and "my" with a question scores under this share of the best. */
const WEAKEST_SHARE = 0.3;

/** A search of these articles, best first, that forgives slips and whole sentences. */
export function helpSearch<Article extends HelpArticle>(articles: Article[]) {
  const index = new MiniSearch<Article>({
    fields: ['question', 'keywords', 'answer'],
    tokenize: wordsOf,
    searchOptions: {
      tokenize: typedWords,
      boost: { question: 2, keywords: 3 },
      prefix: (_word, at, words) => at === words.length - 1,
      fuzzy: (word) => (word.length > 3 ? 0.2 : false),
    },
  });
  index.addAll(articles);

  return (text: string): Article[] => {
    const hits = index.search(text);
    const least = (hits[0]?.score ?? 0) * WEAKEST_SHARE;
    return hits.flatMap((hit) => articles.filter(({ id }) => id === hit.id && hit.score >= least));
  };
}
