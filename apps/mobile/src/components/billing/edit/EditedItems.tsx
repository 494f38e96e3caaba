import { LIMITS, type ApiReply, type Bill } from '@pathlab/contract';
import { formatRupees, type BillLine } from '@pathlab/domain';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, FieldError, SearchField, Sheet } from '@/components';
import { Loaded } from '@/components/data';
import type { Read } from '@/services';
import { ItemPicker } from '../contents/ItemPicker';
import { ItemRow } from '../contents/ItemRow';
import { ITEM_SEARCH } from '../contents/itemWords';
import { hasItem, repriced } from '../contents/quote';
import type { EditedBill } from './billEdit';

type Catalog = ApiReply<'getCatalog'>;

interface Props {
  bill: Bill;
  edited: EditedBill;
  catalog: Read<Catalog>;
  error: string | undefined;
  onToggle: (line: BillLine) => void;
}

/** An item that is already billed is offered at the price that it keeps. */
const atBilledPrices = (catalog: Catalog, { items }: Bill): Catalog => ({
  ...catalog,
  items: catalog.items.map((item) => ({
    ...item,
    ...items.find((line) => line.itemId === item.id),
  })),
});

/** The bill's items to untick, and the catalogue to add from. A removed item stays in view. */
export function EditedItems({ bill, edited, catalog, error, onToggle }: Props): ReactElement {
  const [search, setSearch] = useState<string | null>(null);
  const { chosen, quote } = edited;
  const fresh = chosen.filter(({ itemId }) => !hasItem(bill.items, itemId));
  const rows = [...bill.items, ...repriced(fresh, catalog.data?.items ?? [])];
  const close = (): void => setSearch(null);
  return (
    <>
      <Card rows>
        {rows.map((line, index) => (
          <ItemRow
            key={line.itemId}
            {...{ line, chosen, onToggle }}
            last={index === rows.length - 1}
            trailing={
              hasItem(fresh, line.itemId) ? (
                <Badge tone="green" label="Added" />
              ) : (
                !hasItem(chosen, line.itemId) && <Badge tone="red" label="Removed" />
              )
            }
          />
        ))}
      </Card>
      <FieldError message={error} />
      <Button variant="secondary" icon="add" label="Add tests" onPress={() => setSearch('')} />
      <Sheet
        visible={search !== null}
        title="Add tests"
        subtitle={bill.clientName ? `At the rates of ${bill.clientName}` : undefined}
        onClose={close}
        pinned={
          <SearchField
            label={ITEM_SEARCH}
            maxLength={LIMITS.nameLength}
            value={search ?? ''}
            onChangeText={setSearch}
          />
        }
        footer={<Button label={`Done · ${formatRupees(quote.charge.net)}`} onPress={close} />}
      >
        <Loaded read={catalog}>
          {(data) => (
            <ItemPicker
              catalog={atBilledPrices(data, bill)}
              search={search ?? ''}
              chosen={chosen}
              onToggle={onToggle}
            />
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
