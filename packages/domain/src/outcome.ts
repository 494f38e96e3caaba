/** Why a rule said no. `field` is the dotted path of the input at fault. */
export interface Refusal {
  code: string;
  message: string;
  field?: string;
}

/** Something allowed, but only after the user has said yes to `message`. */
export interface Confirmation {
  code: string;
  message: string;
}

export type Refused = { ok: false; refusal: Refusal };
export type Outcome<T> = { ok: true; value: T } | Refused;

export const accept = <T>(value: T): Outcome<T> => ({ ok: true, value });

export const refuse = (code: string, message: string, field?: string): Refused => ({
  ok: false,
  refusal: field === undefined ? { code, message } : { code, message, field },
});
