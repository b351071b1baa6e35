import { getLocales } from "expo-localization";

export function getDeviceLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
