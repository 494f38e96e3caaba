import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, usePalette, type Tone } from '@/theme';
import type { IconName } from '../basics/Icon';
import { IconWell } from '../basics/IconWell';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';

interface EmptyProps {
  icon: IconName;
  title: string;
  /** One sentence on what happened and what to do. */
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconWell name={icon} color={tone ?? 'grey'} size={56} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="barTitle" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="secondary" />}
    </View>
  );
}

interface FailedProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
}

export function FailedState({
  title = 'Could not load this',
  message,
  icon = 'alert-circle-outline',
  onRetry,
}: FailedProps): ReactElement {
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState
        {...{ icon, title, message }}
        tone="amber"
        action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  const { accent } = usePalette();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  words: { gap: space.xs, maxWidth: 320 },
});
