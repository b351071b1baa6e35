import { useCallback, useSyncExternalStore } from "react";

import type { FormValues } from "@/components/review/form-values";
import type { ReviewForm } from "@/components/review/use-review-form";

/**
 * Renders only when the result of `selector` changes. Unlike `useWatch`'s
 * `compute`, it also follows the props that `selector` reads, such as a late extraction.
 */
export function useFormSelector<
  Result extends string | number | boolean | null,
>(form: ReviewForm["form"], selector: (values: FormValues) => Result): Result {
  const subscribe = useCallback(
    (callback: () => void) =>
      form.subscribe({ formState: { values: true }, callback }),
    [form],
  );
  return useSyncExternalStore(subscribe, () => selector(form.getValues()));
}
