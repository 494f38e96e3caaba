import { StyleSheet } from 'react-native';
import { corner, space, themedStyles, tint } from '@/theme';

/** Fills and edges that several primitives share. */
export const useSurfaces = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: corner.card,
  },
  chosen: { backgroundColor: tint(palette.accent), borderColor: palette.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
}));
