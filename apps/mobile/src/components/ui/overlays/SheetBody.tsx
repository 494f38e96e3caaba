import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { GUTTER, space, themedStyles, BAR_TEXT_GROWTH, TextGrowth, useLargeText } from '@/theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';
import { SCROLLER_TAB_INDEX } from '../screens/Frame';
import { RevealerContext, useRevealer } from '../screens/revealing';

export interface SheetContent {
  title: string;
  subtitle?: string;
  /** Called for the close button, a tap outside, a drag down, Back and Escape. */
  onClose: () => void;
  /** Stays under the title while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

interface Props extends SheetContent {
  maxHeight: number;
  bottomInset: number;
  keyboardOpen: boolean;
}

export function SheetBody(props: Props): ReactElement {
  const { title, subtitle, onClose, pinned, footer, maxHeight, bottomInset } = props;
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealer = useRevealer(scroller, content);
  // Large text would leave the sheet little else, so the subtitle then scrolls with the rest.
  const large = useLargeText();
  const caption = !!subtitle && <Text color="secondary">{subtitle}</Text>;

  // The keyboard shortens the sheet, which can leave the field being typed in below the fold.
  const revealFocusedField = (visibleHeight: number): void => {
    if (!props.keyboardOpen || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, y + height + space.xxl - visibleHeight) }),
    );
  };

  return (
    <RevealerContext value={revealer}>
      <View style={{ maxHeight, paddingBottom: bottomInset }} onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!large && caption}
          </View>
          <IconButton icon="close" label="Close" variant="quiet" onPress={onClose} />
        </View>
        {!!pinned && <View style={styles.pinned}>{pinned}</View>}
        <ScrollView
          ref={scroller}
          tabIndex={SCROLLER_TAB_INDEX}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => revealFocusedField(event.nativeEvent.layout.height)}
        >
          <View ref={content} collapsable={false} style={styles.content}>
            {large && caption}
            {props.children}
          </View>
        </ScrollView>
        {!!footer && (
          <View style={styles.footer}>
            <TextGrowth value={BAR_TEXT_GROWTH}>{footer}</TextGrowth>
          </View>
        )}
      </View>
    </RevealerContext>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: GUTTER,
    paddingRight: space.xs,
  },
  titles: { flex: 1, gap: 2, paddingVertical: 11 },
  pinned: { gap: space.sm, paddingHorizontal: GUTTER, paddingBottom: space.sm },
  content: { gap: space.md, padding: GUTTER, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.hairline,
  },
}));
