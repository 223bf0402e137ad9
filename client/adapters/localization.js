import { getCalendars, getLocales } from "expo-localization";

export const localization = {
  /** `locale` is a BCP 47 tag, and `timeZone` an IANA name. Both can change while the app runs. */
  getLocale: () => ({ locale: getLocales()[0].languageTag, timeZone: getCalendars()[0].timeZone }),
};
