import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { column } from '@/theme';
import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { BAR_HEIGHT, BAR_PADDING } from './titleTravel';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button. A function replaces going back. */
  back?: boolean | (() => void);
  actions?: readonly IconButtonProps[];
  /** Stays under the title: search, segments, banners. */
  pinned?: ReactNode;
}

function goBack(): void {
  // A screen opened from a link has nothing behind it.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = Pick<HeaderProps, 'back' | 'actions'> & { children?: ReactNode };

/** The row of buttons at the top of a screen. */
export function HeaderBar({ back, actions, children }: Props): ReactElement {
  return (
    <View style={[column, styles.bar]}>
      {!!back && (
        <IconButton
          icon="chevron-back"
          label="Go back"
          variant="quiet"
          onPress={back === true ? goBack : back}
        />
      )}
      <View style={[styles.middle, !back && styles.indented]}>{children}</View>
      {actions?.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BAR_HEIGHT,
    paddingHorizontal: BAR_PADDING,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, paddingVertical: 4 },
  indented: { paddingLeft: BAR_PADDING },
});
