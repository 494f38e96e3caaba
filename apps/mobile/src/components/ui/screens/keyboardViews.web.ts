import { View } from 'react-native';
import Animated from 'react-native-reanimated';

// A browser reports no keyboard, so the views that follow one would only slow each screen's opening.
export const KeyboardAwareScrollView = Animated.ScrollView;
export const KeyboardStickyView = View;
