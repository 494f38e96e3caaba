import { useState, type ReactElement } from 'react';
import { Button } from '../controls/Button';
import { Chip, ChipRow } from '../controls/Chip';
import { Segments } from '../controls/Segments';
import { Sheet } from '../overlays/Sheet';
import { commonRanges, describeRange, rangeBetween, type DayRange } from './dayRange';
import { DaySheet } from './DaySheet';
import { MonthCalendar } from './MonthCalendar';

type Kind = 'today' | 'day' | 'range';

interface Props {
  value: DayRange;
  today: string;
  onChange: (range: DayRange) => void;
}

/** Today, one day or a range. The chosen segment shows its dates. */
export function DateRangeControl({ value, today, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState<Kind | null>(null);
  const [draft, setDraft] = useState(value);
  const [firstTap, setFirstTap] = useState<string | null>(null);

  const kind: Kind = value.from !== value.to ? 'range' : value.to === today ? 'today' : 'day';
  const dates = describeRange(value, today);
  const segment = (own: Kind, name: string) => ({
    value: own,
    icon: 'calendar-outline' as const,
    label: kind === own ? dates : name,
    'aria-label': kind === own ? `${name}: ${dates}` : name,
  });

  const close = (): void => setPicking(null);
  const apply = (range: DayRange): void => {
    onChange(range);
    close();
  };
  const choose = (next: Kind): void => {
    if (next === 'today') return onChange({ from: today, to: today });
    setDraft(value);
    setFirstTap(null);
    setPicking(next);
  };

  return (
    <>
      <Segments<Kind>
        label="Period"
        value={kind}
        onChange={choose}
        options={[
          { value: 'today', label: 'Today' },
          segment('day', 'Day'),
          segment('range', 'Range'),
        ]}
      />
      <DaySheet
        visible={picking === 'day'}
        title="Pick a day"
        value={value.to}
        today={today}
        onChange={(day) => onChange({ from: day, to: day })}
        onClose={close}
      />
      <Sheet
        visible={picking === 'range'}
        title="Pick a range"
        subtitle={firstTap ? 'Now tap the last day.' : 'Tap the first day, then the last.'}
        onClose={close}
        footer={
          <Button label={`Show ${describeRange(draft, today)}`} onPress={() => apply(draft)} />
        }
      >
        <ChipRow scroll>
          {commonRanges(today).map(({ label, range }) => (
            <Chip key={label} label={label} onPress={() => apply(range)} />
          ))}
        </ChipRow>
        <MonthCalendar
          range={draft}
          today={today}
          onPick={(day) => {
            setDraft(rangeBetween(firstTap ?? day, day));
            setFirstTap(firstTap ? null : day);
          }}
        />
      </Sheet>
    </>
  );
}
