import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

const MINUTE_MS = 60_000;

function formatClock(date: Date, uses24HourClock: boolean): string {
  const hours = uses24HourClock ? date.getHours() : date.getHours() % 12 || 12;
  return `${hours}:${String(date.getMinutes()).padStart(2, '0')}`;
}

export function useClockText(): string {
  const { lifecycle, uses24HourClock } = useServices();
  const [date, setDate] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setDate(new Date()), MINUTE_MS - (date.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [date]);
  // Timers do not run in the background.
  useEffect(() => lifecycle.subscribe(() => setDate(new Date())), [lifecycle]);

  return formatClock(date, uses24HourClock);
}
