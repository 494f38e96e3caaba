import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '@/theme';

interface Props {
  count: number;
  /** Counted from 0. */
  current: number;
}

export function StepDots({ count, current }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${current + 1} of ${count}`}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={current + 1}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, step) => (
        <View
          key={step}
          style={[styles.dot, step <= current && styles.reached, step === current && styles.here]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dots: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: corner.round, backgroundColor: palette.hairline },
  reached: { backgroundColor: palette.accent },
  here: { width: 22 },
}));
