import { useEffect, useMemo, useState } from 'react';
import { daysOf, today } from '../../data/history/periods.js';
import { useData } from '../../hooks/useData';

const DAY_CHECK_MS = 30_000;

export const NO_NARROWING = Object.freeze({ cashierId: null, status: null, tender: null });

/** What the cashier chose, and the `filter` that it makes. A search has a period of its own, all dates at first. */
export const useHistoryFilter = () => {
  const data = useData();
  const [day, setDay] = useState(() => today(data));
  const [periods, setPeriods] = useState({ browsing: 'today', searching: 'all' });
  const [range, setRange] = useState({ from: day, to: day });
  const [narrowing, setNarrowing] = useState(NO_NARROWING);
  const [text, setText] = useState('');
  const search = text.trim();

  // The history may stay open over midnight.
  useEffect(() => {
    const timer = setInterval(() => setDay(today(data)), DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, [data]);

  const mode = search ? 'searching' : 'browsing';
  const period = periods[mode];
  return {
    filter: useMemo(
      () => ({ ...daysOf(period, day, range), ...narrowing, search }),
      [period, day, range, narrowing, search],
    ),
    day,
    period,
    range,
    narrowing,
    narrowedBy: Object.values(narrowing).filter(Boolean).length,
    text,
    setPeriod: (next) => setPeriods((before) => ({ ...before, [mode]: next })),
    setRange,
    setNarrowing,
    setText: (next) => {
      if (!next) setPeriods({ ...periods, searching: 'all' });
      setText(next);
    },
  };
};
