import {
  createContext,
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
} from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PAGE_MARGIN } from "@/hooks/use-theme";

const FIELD_TOP_MARGIN = 8;

type FormScroller = {
  scrollToField: (fieldView: View | null) => void;
  setFocusedField: (fieldView: View | null) => void;
};

export const FormScrollerContext = createContext<FormScroller | null>(null);

/** Scrolls to a field on request, and to the focused one when the keyboard shrinks the form. */
export function FormScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);

  const scroller = useMemo<FormScroller>(
    () => ({
      scrollToField(fieldView) {
        if (!contentRef.current) return;
        fieldView?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({ y: top - FIELD_TOP_MARGIN }),
        );
      },
      setFocusedField(fieldView) {
        focusedFieldRef.current = fieldView;
      },
    }),
    [],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={() => scroller.scrollToField(focusedFieldRef.current)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FormScrollerContext value={scroller}>{children}</FormScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: PAGE_MARGIN, paddingTop: FIELD_TOP_MARGIN },
});
