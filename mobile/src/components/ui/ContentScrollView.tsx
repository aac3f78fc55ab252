import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';

/** A field passes its view while it has focus, and null when it loses focus. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface ContentScrollViewProps {
  /** The height of the system bar that the content scrolls behind. */
  bottomInset?: number;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks the viewport or the content grows. */
export function ContentScrollView({ bottomInset = 0, children }: ContentScrollViewProps) {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldRef = useRef<View>(null);
  const offsetRef = useRef(0);

  const revealFocusedField = useCallback(() => {
    fieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
      viewportRef.current?.measureInWindow((_x, y, _width, height) => {
        const hiddenHeight = fieldY + fieldHeight + spacing.lg - (y + height);
        // A field that is taller than the viewport keeps its top in view.
        const distance = Math.min(hiddenHeight, fieldY - y);
        if (distance > 0) scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance });
      });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <View ref={viewportRef} onLayout={revealFocusedField} style={[layout.grow, layout.shrink]}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[
          layout.screenContent,
          { paddingBottom: layout.screenContent.paddingBottom + bottomInset },
        ]}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealFocusedField}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
      >
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </ScrollView>
    </View>
  );
}
