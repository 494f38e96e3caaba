import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, TOUCH_TARGET, column, space, themedStyles, typeScale } from '@/theme';
import { Note } from '../basics/Note';
import { Text } from '../basics/Text';
import { HeaderBar, type HeaderProps } from './HeaderBar';
import { BAR_HEIGHT, titleTravel } from './titleTravel';

/** The least scroll over which the title shrinks, so that a short header does not snap. */
const MIN_TRAVEL = 40;
const LONG_TITLE = 16;

interface LargeProps extends HeaderProps {
  scrollY: SharedValue<number>;
  /** How much of the header scrolls away. */
  range: number;
  onRange: (range: number) => void;
}

/** A large title that shrinks into the bar as the page scrolls. Only transforms change. */
export function LargeHeader(props: LargeProps): ReactElement {
  const { title, subtitle, back, actions, pinned, scrollY, range, onRange } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [box, setBox] = useState({ width: 0, height: 0 });

  const variant = title.length > LONG_TITLE ? 'longTitle' : 'title';
  const actionCount = actions?.length ?? 0;
  // With no back button, the title shares the bar's line and saves the height.
  const top = back ? BAR_HEIGHT - space.xs : space.sm;
  const { x, y, scale } = titleTravel({
    title: { ...box, top, fontSize: Number(typeScale[variant].fontSize) },
    barWidth: Math.min(window.width, CONTENT_WIDTH),
    hasBack: !!back,
    actionCount,
  });

  const progress = useDerivedValue(() => clamp(scrollY.get() / Math.max(range, MIN_TRAVEL), 0, 1));
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollY.get(), 0, range) }],
  }));
  const fadeIn = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const fadeOut = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - progress.get() * 2.5),
    transform: [{ translateY: -clamp(scrollY.get(), 0, range) }],
  }));
  const shrink = useAnimatedStyle(() => {
    const done = progress.get();
    return {
      transform: [
        // It steps aside early, before it rises to the back button's line.
        { translateX: x * Math.min(1, done * 2.5) },
        { translateY: y * done },
        { scale: 1 + (scale - 1) * done },
      ],
    };
  });

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Animated.View style={[styles.ground, lift]}>
        <Animated.View style={[styles.raised, fadeIn]} />
      </Animated.View>
      <View style={[styles.floatingBar, { top: insets.top }]}>
        <HeaderBar back={back} actions={actions} />
      </View>
      <View
        onLayout={(event) => onRange(Math.max(0, event.nativeEvent.layout.height - BAR_HEIGHT))}
        style={[
          column,
          styles.titles,
          { paddingTop: top },
          !back && { paddingRight: space.lg + actionCount * TOUCH_TARGET },
        ]}
      >
        <Animated.View
          onLayout={({ nativeEvent: { layout } }) =>
            setBox({ width: layout.width, height: layout.height })
          }
          style={[styles.title, shrink]}
        >
          <Text role="heading" aria-level={1} variant={variant} numberOfLines={2}>
            {title}
          </Text>
        </Animated.View>
        {!!subtitle && (
          <Animated.View style={fadeOut}>
            <Text color="secondary">{subtitle}</Text>
          </Animated.View>
        )}
      </View>
      {!!pinned && (
        <Animated.View style={lift}>
          <View style={[column, styles.pinned]}>{pinned}</View>
        </Animated.View>
      )}
    </View>
  );
}

/** The bar alone, for screens that need their height: a wizard, a long form, the camera. */
export function CompactHeader({
  title,
  subtitle,
  back,
  actions,
  pinned,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <View style={styles.raised} />
      <HeaderBar back={back} actions={actions}>
        <Text role="heading" aria-level={1} variant="barTitle" numberOfLines={2}>
          {title}
        </Text>
        <Note text={subtitle} />
      </HeaderBar>
      {!!pinned && <View style={[column, styles.pinned]}>{pinned}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { zIndex: 1, pointerEvents: 'box-none' },
  ground: { position: 'absolute', inset: 0, backgroundColor: palette.page },
  raised: {
    position: 'absolute',
    inset: 0,
    backgroundColor: palette.bar,
    borderBottomColor: palette.hairline,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  floatingBar: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  titles: { minHeight: BAR_HEIGHT, paddingBottom: space.md, pointerEvents: 'none' },
  title: { alignSelf: 'flex-start', maxWidth: '100%', transformOrigin: 'left center' },
  pinned: { gap: space.sm, paddingBottom: space.sm },
}));
