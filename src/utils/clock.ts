import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { CalendarDate, Timestamp } from '@domain/dates';
import { getLocalDate } from './localDates';

const TICK_INTERVAL_MS = 60_000;

interface ClockState {
  now: Timestamp;
  today: CalendarDate;
}

function readClock(): ClockState {
  const now = new Date();
  return { now: now.toISOString(), today: getLocalDate(now) };
}

export const useClock = create<ClockState>(readClock);

export function useToday(): CalendarDate {
  return useClock((clock) => clock.today);
}

/** Updates `useClock` at the start of each minute and on return to the foreground. Mounted once. */
export function useClockUpdates(): void {
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateClock(): void {
      clearTimeout(timer);
      useClock.setState(readClock());
      timer = setTimeout(updateClock, TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS));
    }
    updateClock();
    const subscription = AppState.addEventListener('change', updateClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
