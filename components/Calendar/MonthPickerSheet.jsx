import { useState } from "react";
import { styled } from "styled-components/native";
import { radii, spacing } from "../../constants/theme";
import { formatShortMonthName, getYear, listMonths } from "../../utils/calendar";
import { formatMonth } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Pager from "../common/Pager";
import Touchable from "../common/Touchable";
import Sheet from "../Modal/Sheet";

function MonthOption({ month, entryCount, isSelected, isDisabled, onPress }) {
  const countLabel = formatCount(entryCount, "card");
  return (
    <Option
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatMonth(month)}, ${countLabel}`}
      disabled={isDisabled}
      onPress={onPress}
      $background={isSelected ? "primary" : entryCount ? "accentSoft" : "surface"}
    >
      <AppText variant="label" color={isSelected ? "onPrimary" : "text"}>
        {formatShortMonthName(month)}
      </AppText>
      {entryCount > 0 && (
        <AppText variant="caption" color={isSelected ? "onPrimary" : "onAccentSoft"} align="center">
          {countLabel}
        </AppText>
      )}
    </Option>
  );
}

function YearOfMonths({ month, lastMonth, monthCounts, onSelect }) {
  const [year, setYear] = useState(getYear(month));
  const getEntryCount = (option) =>
    monthCounts.find((count) => count.month === option)?.entry_count ?? 0;

  return (
    <>
      <Pager
        unit="year"
        canStep={(step) => year + step <= getYear(lastMonth)}
        onStep={(step) => setYear(year + step)}
      >
        <AppText variant="subheading">{year}</AppText>
      </Pager>
      <Options role="radiogroup" aria-label={`Months of ${year}`}>
        {listMonths(`${year}-01`, `${year}-12`).map((option) => (
          <MonthOption
            key={option}
            month={option}
            entryCount={getEntryCount(option)}
            isSelected={option === month}
            isDisabled={option > lastMonth}
            onPress={() => onSelect(option)}
          />
        ))}
      </Options>
    </>
  );
}

/**
 * Jumps to any month up to `lastMonth`. It opens on the year of the current `month`.
 *
 * @param {import("../../api/calendar").CalendarMonth[]} props.monthCounts
 */
export default function MonthPickerSheet({ isVisible, onClose, ...monthProps }) {
  return (
    <Sheet title="Jump to a month" isVisible={isVisible} onClose={onClose}>
      <YearOfMonths {...monthProps} />
    </Sheet>
  );
}

const Options = styled.View`
  flex-flow: row wrap;
  gap: ${spacing.sm}px;
`;

const Option = styled(Touchable)`
  flex: 1 1 30%;
  align-items: center;
  justify-content: center;
  min-height: 60px;
  padding: ${spacing.xs}px;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
`;
