import { Easing } from 'react-native-reanimated';
import { duration } from './tokens';

const easing = Easing.out(Easing.cubic);

/** Timings for Reanimated, which skips them when the system asks for reduced motion. */
export const ease = {
  quick: { duration: duration.quick, easing },
  calm: { duration: duration.calm, easing },
};
