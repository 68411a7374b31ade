import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import type { Language } from '@urjapath/domain/languages';
import latinBold from '../../assets/fonts/NotoSans-Bold.ttf';
import latinRegular from '../../assets/fonts/NotoSans-Regular.ttf';
import latinSemiBold from '../../assets/fonts/NotoSans-SemiBold.ttf';
import bengaliRegular from '../../assets/fonts/NotoSansBengali-Regular.ttf';
import bengaliSemiBold from '../../assets/fonts/NotoSansBengali-SemiBold.ttf';
import devanagariRegular from '../../assets/fonts/NotoSansDevanagari-Regular.ttf';
import devanagariSemiBold from '../../assets/fonts/NotoSansDevanagari-SemiBold.ttf';
import kannadaRegular from '../../assets/fonts/NotoSansKannada-Regular.ttf';
import kannadaSemiBold from '../../assets/fonts/NotoSansKannada-SemiBold.ttf';
import tamilRegular from '../../assets/fonts/NotoSansTamil-Regular.ttf';
import tamilSemiBold from '../../assets/fonts/NotoSansTamil-SemiBold.ttf';
import teluguRegular from '../../assets/fonts/NotoSansTelugu-Regular.ttf';
import teluguSemiBold from '../../assets/fonts/NotoSansTelugu-SemiBold.ttf';

export type Weight = 'regular' | 'semiBold' | 'bold';

// Each Indic file holds Latin letters, digits and ₹ too, so one script serves a whole screen.
const files = {
  latin: { regular: latinRegular, semiBold: latinSemiBold, bold: latinBold },
  bengali: { regular: bengaliRegular, semiBold: bengaliSemiBold },
  devanagari: { regular: devanagariRegular, semiBold: devanagariSemiBold },
  kannada: { regular: kannadaRegular, semiBold: kannadaSemiBold },
  tamil: { regular: tamilRegular, semiBold: tamilSemiBold },
  telugu: { regular: teluguRegular, semiBold: teluguSemiBold },
};

const scripts: Record<Language, keyof typeof files> = {
  en: 'latin',
  hi: 'devanagari',
  mr: 'devanagari',
  bn: 'bengali',
  kn: 'kannada',
  ta: 'tamil',
  te: 'telugu',
};

const familyName = (language: Language, weight: string) => `noto-${scripts[language]}-${weight}`;

/** A family per weight, since Android cannot pick a weight among fonts loaded at run time. */
export function fontFamily(language: Language, weight: Weight): string {
  return familyName(language, weight in files[scripts[language]] ? weight : 'semiBold');
}

function familiesOf(language: Language) {
  return Object.fromEntries(
    Object.entries(files[scripts[language]]).map(([weight, file]) => [
      familyName(language, weight),
      file,
    ]),
  );
}

/** Loads a language's script. Returns the latest language that is ready, or null before any is. */
export function useLoadedScript(language: Language): Language | null {
  const [ready, setReady] = useState(() =>
    Object.keys(familiesOf(language)).every((family) => isLoaded(family)) ? language : null,
  );
  useEffect(() => {
    let wanted = true;
    const finish = () => wanted && setReady(language);
    // A font that fails to load leaves the system's in its place, which is still readable.
    loadAsync(familiesOf(language)).then(finish, finish);
    return () => {
      wanted = false;
    };
  }, [language]);
  return ready;
}
