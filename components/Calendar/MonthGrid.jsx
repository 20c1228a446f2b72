import { styled } from "styled-components/native";
import { DRAWING_ASPECT_RATIO } from "../../constants/card";
import { spacing } from "../../constants/theme";
import { useWeekStart } from "../../hooks/useWeekStart";
import { buildMonthGrid, DAYS_PER_WEEK, listWeekdayLabels } from "../../utils/calendar";
import Skeleton from "../common/Skeleton";
import DayCell from "./DayCell";
import WeekdayRow from "./WeekdayRow";

const CELL_GAP = 5;
const CELL_RADIUS = 10;

/**
 * @param {object} props
 * @param {import("../../api/calendar").CalendarDay[]} props.days
 * @param {number} props.width In points.
 */
export default function MonthGrid({ month, days, today, width, isLoading }) {
  const weekStart = useWeekStart();
  const cellWidth = Math.floor(width / DAYS_PER_WEEK) - CELL_GAP;
  const cellHeight = Math.round(cellWidth / DRAWING_ASPECT_RATIO);

  function renderCell(date, columnIndex) {
    if (!date || isLoading) {
      return (
        <Placeholder key={columnIndex}>
          {date && <Skeleton width={cellWidth} height={cellHeight} radius={CELL_RADIUS} />}
        </Placeholder>
      );
    }
    return (
      <DayCell
        key={columnIndex}
        date={date}
        day={days.find((day) => day.date === date)}
        isToday={date === today}
        shape={{ width: cellWidth, height: cellHeight, borderRadius: CELL_RADIUS }}
        background="background"
      />
    );
  }

  return (
    <Grid role="group" aria-label="Days of the month" aria-busy={isLoading}>
      <WeekdayRow labels={listWeekdayLabels(weekStart)} />
      {buildMonthGrid(month, weekStart).map((week, weekIndex) => (
        <Week key={weekIndex}>{week.map(renderCell)}</Week>
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  gap: ${spacing.sm - 1}px;
`;

const Week = styled.View`
  flex-direction: row;
`;

const Placeholder = styled.View`
  flex: 1;
  align-items: center;
`;
