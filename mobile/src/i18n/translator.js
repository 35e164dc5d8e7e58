import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de as germanDates } from 'date-fns/locale/de';
import { enUS as englishDates } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import de from './locales/de.json';
import en from './locales/en.json';

function createTranslator(language, translations, dateLocale) {
  const i18n = new I18n({ [language]: translations }, { locale: language });
  const priceFormat = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });
  const formatInstant = (instant, style) =>
    format(instant, translations.dateFormats[style], { locale: dateLocale });

  return {
    language,
    t: (key, values) => i18n.t(key, values),
    formatPrice: (priceCents) => priceFormat.format(priceCents / 100),

    /** @param {keyof typeof en.dateFormats} style */
    formatDate: (schoolDate, style) => formatInstant(parseISO(schoolDate), style),

    /** Returns "07:10" on the same day, "Monday 07:10" within a week, and a date before that. */
    formatTimestamp(timestamp, today) {
      const ageInDays = differenceInCalendarDays(parseISO(today), timestamp);
      if (ageInDays <= 0) return formatInstant(timestamp, 'time');
      return formatInstant(timestamp, ageInDays < 7 ? 'weekdayTime' : 'dateTime');
    },
  };
}

const TRANSLATORS = new Map([
  ['de', createTranslator('de', de, germanDates)],
  ['en', createTranslator('en', en, englishDates)],
]);

/** @param {'system' | 'de' | 'en'} language "system" picks the first supported one of `deviceLocales`. */
export function getTranslator(language, deviceLocales = getLocales()) {
  const candidates = [language, ...deviceLocales.map(({ languageCode }) => languageCode), 'en'];
  return TRANSLATORS.get(candidates.find((candidate) => TRANSLATORS.has(candidate)));
}
