import { useCallback } from 'react';
import { getSingaporeDate } from '../../core/time/singaporeTime';
import { dateSelected, selectSelectedDate } from '../../state/astronomy/selectedDateSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useNowMs } from '../hooks/useNowMs';

interface SelectedDate {
  date: string;
  today: string;
  isToday: boolean;
  nowMs: number;
  selectDate: (date: string) => void;
}

export function useSelectedDate(): SelectedDate {
  const dispatch = useAppDispatch();
  const nowMs = useNowMs();
  const today = getSingaporeDate(nowMs);
  const date = useAppSelector(selectSelectedDate) ?? today;
  const selectDate = useCallback(
    (nextDate: string) => void dispatch(dateSelected(nextDate === today ? null : nextDate)),
    [dispatch, today],
  );
  return { date, today, isToday: date === today, nowMs, selectDate };
}
