import type { ReactElement } from "react";
import { View } from "react-native";

import { useFieldMarks } from "@/components/review/field-marks";
import { useReviewField } from "@/components/review/use-review-field";
import type { ReviewForm } from "@/components/review/use-review-form";
import { TextField } from "@/components/ui/text-field";
import { stripBidiControls } from "@/libs/bidi";
import { normalizeDigits } from "@/libs/digits";
import { toSingleLine } from "@/libs/text";

type SingleLineFieldProps = {
  review: ReviewForm;
  name: "vendorName" | "vendorTaxNo" | "invoiceNo";
};

export function SingleLineField({
  review,
  name,
}: SingleLineFieldProps): ReactElement {
  const {
    value,
    error,
    containerRef,
    inputRef,
    changeValue,
    handleFocus,
    handleBlur,
  } = useReviewField(review, name);
  const marks = useFieldMarks(
    { expense: review.expense, name },
    value,
    changeValue,
  );
  const isIdentifier = name !== "vendorName";

  return (
    <View ref={containerRef} collapsable={false}>
      <TextField
        {...marks}
        ref={inputRef}
        value={value}
        error={error}
        isLeftToRight={isIdentifier}
        autoCapitalize={isIdentifier ? "characters" : "words"}
        autoCorrect={false}
        // Tax and invoice numbers can contain letters, which a number pad lacks.
        keyboardType={isIdentifier ? "numbers-and-punctuation" : "default"}
        enterKeyHint="done"
        onChangeText={(text) =>
          changeValue(
            toSingleLine(
              isIdentifier ? normalizeDigits(stripBidiControls(text)) : text,
            ),
          )
        }
        onFocus={handleFocus}
        onBlur={handleBlur}
      />
    </View>
  );
}
