import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { valueFormatter } from './format-value';
import { account } from './texts/account';
import { common } from './texts/common';
import { community } from './texts/community';
import { discover } from './texts/discover';
import { problems, refusals } from './texts/failures';
import { map } from './texts/map';
import { points } from './texts/points';
import { registration } from './texts/registration';
import { reports } from './texts/reports';
import { tags } from './texts/tags';
import { venue } from './texts/venue';

const AREAS = {
  account,
  common,
  community,
  discover,
  map,
  points,
  problems,
  refusals,
  registration,
  reports,
  tags,
  venue,
};

const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } };
  }
}

function textsIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]));
}

/** The first of the phone's languages that the app speaks. */
function phoneLanguage(): Language {
  // In a browser, getLocales also works out each language's separators, and waits for Intl to do so.
  const codes =
    Platform.OS === 'web'
      ? navigator.languages.map((tag) => tag.toLowerCase().split('-')[0])
      : getLocales().map(({ languageCode }) => languageCode);
  const spoken = codes.flatMap((code) => LANGUAGES.filter((language) => language === code));
  return spoken[0] ?? 'en';
}

void i18next
  .use(initReactI18next)
  .use(valueFormatter)
  .init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: textsIn(language) }]),
    ),
    lng: phoneLanguage(),
    fallbackLng: 'en',
    initAsync: false,
    // React already keeps text as text.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

export function currentLanguage(): Language {
  return i18next.language as Language;
}

export function applyLanguage(choice: Language | 'phone'): void {
  const language = choice === 'phone' ? phoneLanguage() : choice;
  if (language !== currentLanguage()) void i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
