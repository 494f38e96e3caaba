import { fields } from '@pathlab/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { DayRange } from '@/components';
import { useToday } from '@/services';

/** The period that a user picks. "Today" moves on at midnight; any other choice stays put. */
export function useChosenPeriod(): [DayRange, (range: DayRange) => void] {
  const today = useToday();
  const [chosen, setChosen] = useState<DayRange | null>(null);
  return [
    chosen ?? { from: today, to: today },
    (range) => setChosen(range.from === today ? null : range),
  ];
}

/** The period in the route's `from` and `to`. Today stands in for one that is not a date. */
export function useRoutePeriod(): DayRange {
  const day = fields.day.catch(useToday());
  const { from, to } = useLocalSearchParams();
  return { from: day.parse(from), to: day.parse(to) };
}
