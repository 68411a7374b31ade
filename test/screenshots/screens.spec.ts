import { inRepository } from '@urjapath/dev-server/launch/paths';
import { test } from '../support/journeys';
import { saveScreenshots } from '../support/journeys/checkpoint';
import { defineTourTests } from '../support/tours';

for (const language of ['en', 'ta'] as const) {
  const outputDirectory = inRepository('screenshots', language);

  test.describe(language, { tag: `@${language}` }, () => {
    defineTourTests({
      language,
      webGl: true,
      inspector: (page, name) => saveScreenshots(page, outputDirectory, name),
    });
  });
}
