import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { haptics } from '@/lib/haptics';
import { CONTENT_WIDTH, corner, ease, themedStyles } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

type WithOutline<Name> = Name extends `${infer Filled}-outline` ? Filled & IconName : never;

export interface Tab {
  /** The route's name in the tabs layout. */
  name: string;
  label: string;
  /** The filled icon. A tab at rest shows its outline. */
  icon: WithOutline<IconName>;
}

const MARKER_WIDTH = 28;
/** What the longest label needs at normal text size. Labels grow as far as their tabs allow. */
const LABEL_WIDTH = 68;

/** Shows only the tabs that it is given, whatever other routes the navigator has. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [width, setWidth] = useState(0);
  const current = tabs.findIndex((tab) => tab.name === state.routes[state.index]?.name);

  const growth = Math.max(1, Math.min(2, width / tabs.length / LABEL_WIDTH));

  const open = (name: string, selected: boolean): void => {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    // The screen on show answers this event by scrolling to its top.
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (selected || event.defaultPrevented) return;
    haptics.select();
    navigation.navigate(name);
  };

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View
        role="tablist"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.tabs}
      >
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={index === current}
            onOpen={open}
            growth={growth}
          />
        ))}
        {width > 0 && current >= 0 && <Marker centre={((current + 0.5) * width) / tabs.length} />}
      </View>
    </View>
  );
}

interface ButtonProps {
  tab: Tab;
  selected: boolean;
  growth: number;
  onOpen: (name: string, selected: boolean) => void;
}

function TabButton({
  tab: { name, label, icon },
  selected,
  growth,
  onOpen,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onOpen(name, selected)}
      style={styles.tab}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={22} color={ink} />
      <Text
        variant="caption"
        weight="medium"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={growth}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function Marker({ centre }: { centre: number }): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(centre - MARKER_WIDTH / 2, ease.calm) }],
  }));
  return <Animated.View style={[styles.marker, slide]} />;
}

const useStyles = themedStyles((palette) => ({
  bar: {
    backgroundColor: palette.bar,
    borderTopColor: palette.hairline,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 3,
  },
  marker: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MARKER_WIDTH,
    height: 3,
    borderRadius: corner.round,
    backgroundColor: palette.accent,
  },
}));
