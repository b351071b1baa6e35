import { getLocales } from "expo-localization";

import { getDeviceLanguages } from "../device-languages";

jest.mock("expo-localization");

test("lists language codes in order and skips a locale without one", () => {
  getLocales.mockReturnValue([
    { languageTag: "ur-PK", languageCode: "ur" },
    { languageTag: "und", languageCode: null },
    { languageTag: "ar-SA", languageCode: "ar" },
  ]);

  expect(getDeviceLanguages()).toEqual(["ur", "ar"]);
});
