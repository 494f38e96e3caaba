import {
  accept,
  applyDiscount,
  paise,
  parsePercent,
  parseRupees,
  plainRupees,
  refuse,
  type Charge,
  type DiscountRule,
  type Outcome,
  type Paise,
} from '@pathlab/domain';

export interface TypedDiscount {
  kind: DiscountRule['kind'];
  text: string;
  roundOff: boolean;
}

export function typedFromRule({ kind, value, roundOff = false }: DiscountRule): TypedDiscount {
  if (value === 0) return { kind, roundOff, text: '' };
  return { kind, roundOff, text: kind === 'percent' ? String(value) : plainRupees(paise(value)) };
}

export type Discounted = Charge & { rule: DiscountRule };

/** The rule to send and what it makes of `gross`. A blank field is no discount. */
export function readDiscount({ text, ...typed }: TypedDiscount, gross: Paise): Outcome<Discounted> {
  const parse = typed.kind === 'percent' ? parsePercent : parseRupees;
  const value = text.trim() === '' ? accept(0) : parse(text);
  if (!value.ok) return refuse(value.refusal.code, value.refusal.message, 'discount.value');
  const rule = { ...typed, value: value.value };
  const charge = applyDiscount(gross, rule);
  return charge.ok ? accept({ ...charge.value, rule }) : charge;
}
