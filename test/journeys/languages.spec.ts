import type { Locator, Page } from '@playwright/test';
import { showcase } from '@urjapath/dev-server/sample/index';
import { languages, type Language } from '@urjapath/domain/languages';
import { expect, payAtCheckout, test, type Backend } from '../support/journeys';
import { LocalizedApp } from '../support/journeys/localized-app';

const { stationName } = showcase['2.2.1'];

const scriptByLanguage: Record<Language, string> = {
  en: 'latin',
  hi: 'devanagari',
  mr: 'devanagari',
  bn: 'bengali',
  ta: 'tamil',
  te: 'telugu',
  kn: 'kannada',
};

/** Every language keeps these in Latin letters, as it does all-capital acronyms and codes. */
const UNTRANSLATED_TERMS = ['Urjapath', 'kWh', 'kW', 'Wi-Fi', 'Type 2', 'CHAdeMO', 'Bharat'];

/** The browser's stand-in for the map shows this. It is not part of the app. */
const MAP_STAND_IN_NOTICE = 'This browser has no WebGL, so the map is not drawn.';

/** Returns the names that come from data, longest first so that none is removed only in part. */
async function listDataNames(backend: Backend): Promise<string[]> {
  const stations = await backend.db.collection('stations').where('city', '==', 'Bengaluru').get();
  const operators = await backend.list('operators');
  return [
    ...stations.docs.flatMap((station) => [station.get('name'), station.get('address')]),
    ...operators.map(({ name }) => name),
    ...['Bengaluru', 'Bay', 'Family car', 'Koyal UPI', 'Saras Pay'],
  ]
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
}

/** Returns the words with a lower-case Latin letter in the visible text and screen reader labels. */
async function findEnglishWords(page: Page, allowedTerms: string[]): Promise<string[]> {
  let text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [placeholder]')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [element.ariaLabel, element.getAttribute('placeholder')]);
    return [document.body.innerText, ...labels].join('\n');
  });
  for (const term of allowedTerms) text = text.replaceAll(term, ' ');
  return text.match(/[A-Za-z]*[a-z][A-Za-z]*/g) ?? [];
}

/** Returns the scripts whose bundled font has loaded. A family is named `noto-SCRIPT-WEIGHT`. */
async function listLoadedScripts(page: Page): Promise<string[]> {
  const families = await page.evaluate(() =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family),
  );
  return [...new Set(families.flatMap((family) => /noto-(\w+)-/.exec(family)?.[1] ?? []))];
}

for (const language of languages) {
  test(
    `a driver books and pays in ${language}`,
    { tag: '@languages' },
    async ({ openApp, backend }) => {
      await backend.advanceTo('08:00');
      const driver = await backend.driver({ vehicles: [{}] });
      const allowedTerms = [
        MAP_STAND_IN_NOTICE,
        ...(await listDataNames(backend)),
        ...UNTRANSLATED_TERMS,
      ];
      const page = await openApp({ as: driver, preferences: { language } });
      const app = new LocalizedApp(page, language);

      async function expectTranslated(screen: string, content: Locator): Promise<void> {
        await expect(content).toBeVisible();
        if (language === 'en') return;
        expect.soft(await findEnglishWords(page, allowedTerms), `English on ${screen}`).toEqual([]);
      }

      await expectTranslated('Map', app.getCard(stationName));
      await app.getCard(stationName).click();
      await expectTranslated('Station', app.getButton('booking.actions.book'));
      await app.pressButton('booking.actions.book');
      await expectTranslated('SlotPicker', app.getText('booking.policy.title'));
      await app.pressButton('booking.picker.continue');
      await expectTranslated('ConfirmBooking', app.getPayButton('₹590'));
      await app.getPayButton('₹590').click();
      await expectTranslated('Payment', app.getText('payment.waiting.title'));
      await payAtCheckout(page);
      await expectTranslated('Booked', app.getText('booking.steps.title'));
      await app.pressButton('booking.booked.view');
      await expectTranslated('Booking', app.getButton('booking.cancel.action'));

      const script = scriptByLanguage[language];
      expect(await listLoadedScripts(page)).toEqual([script]);
      await expect(app.getText('booking.cancel.action')).toHaveCSS(
        'font-family',
        `noto-${script}-semiBold`,
      );
      expect(await backend.list('purchases')).toMatchObject([
        { userId: driver.userId, status: 'confirmed', paidPaise: 590_00 },
      ]);
    },
  );
}
