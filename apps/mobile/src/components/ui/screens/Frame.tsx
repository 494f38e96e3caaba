import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedStyles, usePalette, BAR_TEXT_GROWTH, TextGrowth } from '@/theme';
import { useToastFloor } from '../overlays/Toast';
import { CompactHeader, LargeHeader } from './Header';
import type { HeaderProps } from './HeaderBar';
import { KeyboardStickyView } from './keyboardViews';

/** Lets a keyboard scroll a page that has no control on it. */
export const SCROLLER_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

export interface FrameProps extends Partial<HeaderProps> {
  /** Keeps the title small and in the bar. */
  compact?: boolean;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Adds pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => unknown;
}

/** What a scrolling body needs to fit between the header and the footer. */
export interface BodyFit {
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  paddingTop: number;
  paddingBottom: number;
  /** How much of the footer shows above an open keyboard. */
  footerHeight: number;
}

/** The header, body and footer that every screen shares. With no title there is no header. */
export function Frame({
  title,
  compact,
  footer,
  onRefresh,
  renderBody,
  ...header
}: FrameProps & { renderBody: (fit: BodyFit) => ReactNode }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [titleRange, setTitleRange] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [refreshing, setRefreshing] = useState(false);
  const scrollY = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  // The body starts under the part of the header that scrolls away, and pads itself by as much.
  const range = title === undefined || compact ? 0 : titleRange;

  useToastFloor((tabBarHeight ?? homeBar) + (footer ? footerHeight : 0));

  const refresh = (): void => {
    const stop = (): void => setRefreshing(false);
    setRefreshing(true);
    Promise.resolve(onRefresh?.()).then(stop, stop);
  };

  return (
    <View
      role="main"
      style={[
        styles.page,
        { paddingLeft: insets.left, paddingRight: insets.right },
        title === undefined && { paddingTop: insets.top },
      ]}
    >
      <TextGrowth value={BAR_TEXT_GROWTH}>
        {title !== undefined &&
          (compact ? (
            <CompactHeader title={title} {...header} />
          ) : (
            <LargeHeader {...{ title, scrollY, range }} {...header} onRange={setTitleRange} />
          ))}
      </TextGrowth>
      <View style={[styles.body, { marginTop: -range }]}>
        {renderBody({
          onScroll,
          refreshControl: onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              progressViewOffset={range}
              tintColor={palette.secondary}
              colors={[palette.accent]}
              progressBackgroundColor={palette.raised}
            />
          ),
          paddingTop: range,
          paddingBottom: footer ? 0 : homeBar,
          footerHeight: footer ? footerHeight : 0,
        })}
      </View>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? homeBar }}
          style={[styles.footer, { paddingBottom: homeBar }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[column, styles.footerContent]}
          >
            <TextGrowth value={BAR_TEXT_GROWTH}>{footer}</TextGrowth>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page, overflow: 'hidden' },
  body: { flex: 1 },
  footer: {
    backgroundColor: palette.bar,
    borderTopColor: palette.hairline,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
