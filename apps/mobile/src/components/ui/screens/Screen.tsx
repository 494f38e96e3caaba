import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space } from '@/theme';
import { Frame, SCROLLER_TAB_INDEX, type FrameProps } from './Frame';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from './keyboardViews';
import { RevealerContext, useRevealer } from './revealing';

/** Room kept under the focused field for its error or hint. */
const FIELD_CLEARANCE = 48;

export interface ScreenHandle {
  scrollToTop: () => void;
}

interface Props extends FrameProps {
  /** `false` gives the children the whole body, unpadded, for a camera or a document. */
  scroll?: boolean;
  ref?: Ref<ScreenHandle>;
  children: ReactNode;
}

/** A page that scrolls and keeps the focused field above the keyboard. Children are 12 apart. */
export function Screen({ scroll = true, ref, children, ...frame }: Props): ReactElement {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const revealer = useRevealer(scroller, content);
  useScrollToTop(scroller);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));

  if (!scroll) {
    return (
      <Frame
        {...frame}
        compact
        renderBody={({ paddingBottom }) => (
          <View style={[styles.fixed, { paddingBottom }]}>{children}</View>
        )}
      />
    );
  }
  return (
    <RevealerContext value={revealer}>
      <Frame
        {...frame}
        renderBody={({ onScroll, refreshControl, paddingTop, paddingBottom, footerHeight }) => (
          <KeyboardAwareScrollView
            ref={scroller}
            tabIndex={SCROLLER_TAB_INDEX}
            onScroll={onScroll}
            scrollEventThrottle={16}
            refreshControl={refreshControl}
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, { paddingTop, paddingBottom }]}
          >
            <View
              ref={content}
              collapsable={false}
              style={[column, styles.content, frame.compact && styles.underBar]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        )}
      />
    </RevealerContext>
  );
}

const styles = StyleSheet.create({
  fixed: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  underBar: { paddingTop: space.lg },
});
