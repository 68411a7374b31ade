import { readFileSync } from 'node:fs';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { helpSearch, type HelpArticle } from '@urjapath/domain/support';
import { describe, expect, test } from 'vitest';

describe('searching help', () => {
  const { help } = JSON.parse(
    readFileSync(inRepository('packages/strings/locales/en.json'), 'utf8'),
  );
  const search = helpSearch(
    Object.entries<HelpArticle>(help.articles).map(([id, article]) => ({ ...article, id })),
  );

  test.each([
    ['gun stuck', 'gunStuck'],
    ['The cable is LOCKED in my car!', 'gunStuck'],
    ['money debited', 'debited'],
    ['mony deducted', 'debited'],
    ['power cut', 'powerCut'],
    ['current gone', 'powerCut'],
    ['refu', 'refundTime'],
    ['how do I cancel my booking', 'cancelBooking'],
    ['zzzz', undefined],
    ['?!', undefined],
  ])('"%s" finds %s first', (text, id) => expect(search(text)[0]?.id).toBe(id));
});
