import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, tint, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Note } from '../basics/Note';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { Button } from '../controls/Button';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** One action sits beside the text; more go below it. */
  actions?: readonly { label: string; onPress: () => void; busy?: boolean }[];
}

/** A state that lasts: offline, a restored draft, a save that failed. */
export function Banner({
  title,
  message,
  tone = 'amber',
  icon = tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline',
  actions = [],
}: Props): ReactElement {
  const color = usePalette()[tone];
  useAnnouncement(tone === 'red' ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { borderColor: `${color}66`, backgroundColor: tint(color) }]}>
      <View
        role={tone === 'red' ? 'alert' : 'status'}
        style={[styles.notice, actions.length > 1 && styles.fullWidth]}
      >
        <Icon name={icon} color={tone} />
        <View style={styles.words}>
          <Text weight="medium">{title}</Text>
          <Note text={message} />
        </View>
      </View>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="quiet" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: corner.card,
  },
  notice: {
    flexGrow: 1,
    flexBasis: '60%',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  fullWidth: { flexBasis: '100%', paddingBottom: 0 },
  words: { flex: 1, gap: 2 },
});
