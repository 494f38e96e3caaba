import type { PricedItem } from '@pathlab/contract';
import { formatRupees } from '@pathlab/domain';
import type { ReactElement } from 'react';
import { Icon, Row, Text, TileGrid, Touchable } from '@/components';
import { haptics } from '@/lib/haptics';
import { corner, space, themedStyles, tint } from '@/theme';

interface Props {
  items: readonly PricedItem[];
  isChosen: (item: PricedItem) => boolean;
  /** What stands in for the price of an item that will not be charged. */
  priceNote: (item: PricedItem) => string | undefined;
  onToggle: (item: PricedItem) => void;
}

/** The often-billed items, each one large tap. */
export function ItemTiles({ items, isChosen, priceNote, onToggle }: Props): ReactElement {
  const styles = useStyles();
  return (
    <TileGrid>
      {items.map((item) => {
        const chosen = isChosen(item);
        return (
          <Touchable
            key={item.id}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => {
              haptics.select();
              onToggle(item);
            }}
            style={[styles.tile, chosen && styles.chosen]}
          >
            <Text weight="medium" numberOfLines={2}>
              {item.name}
            </Text>
            <Row spread>
              <Text variant="label" color="secondary" style={styles.price}>
                {priceNote(item) ??
                  `${formatRupees(item.price)}${item.walkinFallback ? ' walk-in' : ''}`}
              </Text>
              <Icon
                name={chosen ? 'checkmark-circle' : 'add-circle-outline'}
                color={chosen ? 'accent' : 'inputEdge'}
              />
            </Row>
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  chosen: { backgroundColor: tint(palette.accent), borderColor: palette.accent },
  price: { flexShrink: 1 },
}));
