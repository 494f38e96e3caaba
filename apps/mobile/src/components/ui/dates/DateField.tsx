import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import type { FieldFrameProps } from '../controls/FieldFrame';
import { SelectField } from '../controls/SelectField';
import { DaySheet } from './DaySheet';

interface Props extends FieldFrameProps {
  value: string;
  today: string;
  onChange: (day: string) => void;
}

/** A day up to today, in a form. */
export function DateField({ value, today, onChange, ...frame }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectField
        {...frame}
        icon="calendar-outline"
        value={dayjs(value).format('D MMM YYYY')}
        onPress={() => setOpen(true)}
      />
      <DaySheet
        {...{ value, today, onChange }}
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
