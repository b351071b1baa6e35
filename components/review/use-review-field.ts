import { type RefObject, use, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import type { TextInput, View } from "react-native";

import { FormScrollerContext } from "@/components/review/form-scroll-view";
import type { ReviewForm } from "@/components/review/use-review-form";
import type { ExpenseFieldName } from "@/libs/expense-fields";

type ReviewField = {
  value: string;
  error: string | undefined;
  /** Attach to the view around the field, which is scrolled to when it has the first error. */
  containerRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  changeValue: (value: string) => void;
  handleFocus: () => void;
  handleBlur: () => void;
  scrollIntoView: () => void;
};

export function useReviewField(
  review: ReviewForm,
  name: ExpenseFieldName,
): ReviewField {
  const { field, fieldState } = useController({
    control: review.form.control,
    name,
  });
  const scroller = use(FormScrollerContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const { ref: registerHandle, value, onChange, onBlur } = field;

  useImperativeHandle(
    registerHandle,
    () => ({
      focus() {
        inputRef.current?.focus();
        scroller?.scrollToField(containerRef.current);
      },
    }),
    [scroller],
  );

  return {
    value,
    error: fieldState.error?.message,
    containerRef,
    inputRef,
    changeValue(nextValue) {
      onChange(nextValue);
      review.handleFieldChange(name);
    },
    handleFocus: () => scroller?.setFocusedField(containerRef.current),
    handleBlur() {
      scroller?.setFocusedField(null);
      onBlur();
    },
    scrollIntoView: () => scroller?.scrollToField(containerRef.current),
  };
}
