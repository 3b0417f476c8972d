import { getLocales } from 'expo-localization';

/** A BCP 47 language tag, such as "en-GB". */
export const deviceLocale = getLocales()[0].languageTag;
