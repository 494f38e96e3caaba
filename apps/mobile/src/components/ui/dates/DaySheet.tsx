import type { ReactElement } from 'react';
import { Sheet } from '../overlays/Sheet';
import { MonthCalendar } from './MonthCalendar';

interface Props {
  visible: boolean;
  title: string;
  value: string;
  today: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

export function DaySheet({ value, today, onChange, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <MonthCalendar
        range={{ from: value, to: value }}
        today={today}
        onPick={(day) => {
          onChange(day);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
