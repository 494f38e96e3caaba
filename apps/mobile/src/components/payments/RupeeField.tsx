import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components';

/** A tap selects the whole amount, so that typing replaces what was filled in. */
export function RupeeField(props: FieldProps): ReactElement {
  return <Field prefix="₹" inputMode="decimal" maxLength={20} selectTextOnFocus {...props} />;
}
