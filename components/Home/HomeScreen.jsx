import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { RefreshControl, ScrollView } from "react-native";
import { styled, useTheme } from "styled-components/native";
import { useDiaryQuery } from "../../api/diary";
import { sizes, spacing } from "../../constants/theme";
import { useBackButton } from "../../hooks/useBackButton";
import { useStartEntry } from "../../hooks/useStartEntry";
import { useToday } from "../../hooks/useToday";
import MonthCalendar from "../Calendar/MonthCalendar";
import FloatingAddButton from "../common/FloatingAddButton";
import Screen from "../common/Screen";
import DiaryList from "./DiaryList";
import HomeHeader from "./HomeHeader";
import HomeNotices from "./HomeNotices";
import MemoryPanel from "./MemoryPanel";

/** Returns a pull-to-refresh control that refetches every query on screen. */
function useRefreshControl() {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: "active" });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

export default function HomeScreen() {
  const today = useToday();
  const diaryQuery = useDiaryQuery();
  const startEntry = useStartEntry();
  const refreshControl = useRefreshControl();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const toggleCalendar = () => setIsCalendarOpen(!isCalendarOpen);
  useBackButton(toggleCalendar, isCalendarOpen);

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <HomeHeader
          today={today}
          isCalendarOpen={isCalendarOpen}
          onToggleCalendar={toggleCalendar}
        />
      }
    >
      {isCalendarOpen ? (
        <ScrollView refreshControl={refreshControl}>
          <HomeNotices />
          <CalendarContent>
            <MonthCalendar today={today} />
            <MemoryPanel today={today} />
          </CalendarContent>
        </ScrollView>
      ) : (
        <DiaryList query={diaryQuery} today={today} refreshControl={refreshControl} />
      )}
      <FloatingAddButton label="New entry" onPress={startEntry} />
    </Screen>
  );
}

const CalendarContent = styled.View`
  gap: ${spacing.lg}px;
  padding: ${spacing.lg}px ${spacing.screen}px ${sizes.floatingButtonClearance}px;
`;
