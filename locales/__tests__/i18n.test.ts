import ar from "../ar.json";
import en from "../en.json";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listKeys(strings) {
  return flattenStrings(strings).map(([key]) => key);
}

/** Maps each key to its placeholders, merged over the key's plural forms. */
function getPlaceholdersByKey(strings) {
  const placeholdersByKey = {};
  for (const [key, text] of flattenStrings(strings)) {
    const baseKey = key.replace(PLURAL_SUFFIX, "");
    placeholdersByKey[baseKey] = new Set([
      ...(placeholdersByKey[baseKey] ?? []),
      ...(text.match(/{{\w+/g) ?? []),
    ]);
  }
  return placeholdersByKey;
}

test("both languages have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey(ar)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  ["ar", ar],
  ["en", en],
])("%s has every plural form of each counted string", (language, strings) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = listKeys(strings);

  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    )
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});
