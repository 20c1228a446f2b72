import { queryOptions, useQueries, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { getMonth, shiftMonth } from "../utils/calendar";
import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]["CalendarDay"]} CalendarDay */
/** @typedef {import("./schema").components["schemas"]["CalendarMonth"]} CalendarMonth */
/** @typedef {import("./schema").components["schemas"]["Memory"]} Memory */

// The keys start with "entries", so whatever invalidates the entries invalidates these too.
const calendarKeys = {
  all: ["entries", "calendar"],
  months: ["entries", "calendar", "months"],
  days: (month) => ["entries", "calendar", "days", month],
  memory: (today) => ["entries", "calendar", "memory", today]
};

const MEMORY_GC_TIME_MS = 60_000;

function createDaysOptions(month) {
  return queryOptions({
    queryKey: calendarKeys.days(month),
    /** @returns {Promise<CalendarDay[]>} */
    queryFn: async ({ signal }) =>
      (await apiClient.get("/calendar/days", { params: { month }, signal })).data
  });
}

/** The days of `month` that have entries. */
export function useCalendarDaysQuery(month) {
  return useQuery(createDaysOptions(month));
}

/** Loads the months before and after `month`, so that a swipe finds them ready. */
export function usePrefetchAdjacentMonths(month) {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.prefetchQuery(createDaysOptions(shiftMonth(month, -1)));
    queryClient.prefetchQuery(createDaysOptions(shiftMonth(month, 1)));
  }, [queryClient, month]);
}

/** @returns {CalendarDay[]} The known days of every month that one of `dates` falls in. */
export function useCalendarDays(dates) {
  return useQueries({
    queries: [...new Set(dates.map(getMonth))].map(createDaysOptions),
    combine: (results) => results.flatMap((result) => result.data ?? [])
  });
}

/** The months that have entries, oldest first. */
export function useCalendarMonthsQuery() {
  return useQuery({
    queryKey: calendarKeys.months,
    /** @returns {Promise<CalendarMonth[]>} */
    queryFn: async ({ signal }) => (await apiClient.get("/calendar/months", { signal })).data
  });
}

/** The entry from a month or whole years before `today`, or null. */
export function useMemoryQuery(today) {
  return useQuery({
    queryKey: calendarKeys.memory(today),
    /** @returns {Promise<Memory | null>} */
    queryFn: async ({ signal }) =>
      (await apiClient.get("/memory", { params: { today }, signal })).data.memory,
    gcTime: MEMORY_GC_TIME_MS
  });
}
