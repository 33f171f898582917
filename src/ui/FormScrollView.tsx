import { useRef, type RefObject } from "react";
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from "react-native";

/** The room under a field for its border and the first line of its message, in points. */
const FIELD_MARGIN = 24;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps the focused field in view when the keyboard shortens it, which only Android does itself. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef<View>(null!);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent) {
    const visibleHeight = nativeEvent.layout.height;
    // The callback does not run for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + FIELD_MARGIN - visibleHeight);
        scrollRef.current?.scrollTo({ y: Math.max(offset, 0) });
      },
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      innerViewRef={contentRef}
      onLayout={Platform.OS === "ios" ? revealFocusedField : undefined}
    />
  );
}
