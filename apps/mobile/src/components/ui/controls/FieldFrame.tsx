import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET, corner, space, themedStyles } from '@/theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { useErrorPlace } from '../screens/revealing';

export interface FieldFrameProps {
  label: string;
  /** Leaves the label to screen readers, where the row around the field already shows it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A refusal, shown beside what caused it and read out when it appears. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  const styles = useInputStyles();
  const place = useErrorPlace(message);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View ref={place} collapsable={false} style={styles.error}>
      <Icon name="alert-circle" size={15} color="red" />
      <Text role="alert" variant="label" color="red" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The label above an input, and the error or hint below it. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  noteId,
  children,
}: FieldFrameProps & { noteId?: string; children: ReactNode }): ReactElement {
  const styles = useInputStyles();
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label" color="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!(error || hint) && (
        <View id={noteId}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <Text variant="note" color="secondary">
              {hint}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    backgroundColor: palette.input,
    borderColor: palette.inputEdge,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  refused: { borderColor: palette.red },
  refusedFocused: { boxShadow: `0 0 0 1px ${palette.red}` },
  locked: { backgroundColor: palette.card, borderColor: palette.hairline },
  error: { flexDirection: 'row', gap: space.xs },
  errorText: { flex: 1 },
}));
