import { styled } from "styled-components/native";
import { useCalendarDays } from "../../api/calendar";
import { spacing } from "../../constants/theme";
import { useColumnWidth } from "../../hooks/useColumnWidth";
import { DAYS_PER_WEEK, formatShortWeekday, listRecentDates } from "../../utils/calendar";
import DayCell from "./DayCell";
import WeekdayRow from "./WeekdayRow";

const MAX_CELL_SIZE = 56;

/** The seven days that end today. */
export default function CalendarStrip({ today }) {
  const dates = listRecentDates(today);
  const days = useCalendarDays(dates);
  const size = Math.min(useColumnWidth(DAYS_PER_WEEK, 0) - 6, MAX_CELL_SIZE);

  return (
    <Container role="group" aria-label="Last seven days">
      <WeekdayRow labels={dates.map(formatShortWeekday)} />
      <Days>
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            day={days.find((day) => day.date === date)}
            isToday={date === today}
            shape={{ width: size, height: size, borderRadius: size / 2 }}
            background="accentSoft"
          />
        ))}
      </Days>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.xs / 2}px;
`;

const Days = styled.View`
  flex-direction: row;
`;
