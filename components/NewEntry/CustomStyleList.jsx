import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { FlatList } from "react-native";
import { useCustomStylesQuery } from "../../api/styles";
import { spacing } from "../../constants/theme";
import { selectCustomStyle } from "../../stores/draftStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Panel from "../common/Panel";
import QueryFallback from "../common/QueryFallback";
import Skeleton from "../common/Skeleton";
import CustomStyleRow from "./CustomStyleRow";

const CONTENT_STYLE = {
  gap: spacing.md,
  paddingHorizontal: spacing.screen,
  paddingVertical: spacing.sm
};

/** The Custom tab: the allowance of the Premium user `me`, and the styles that they saved. */
export default function CustomStyleList({ me, selectedId }) {
  const query = useCustomStylesQuery();
  const hasStylesLeft = me.remaining_custom_style_count > 0;

  const header = (
    <Panel style={{ gap: spacing.xs }}>
      <AppText variant="script" role="heading">
        In your own words
      </AppText>
      <AppText variant="label">{me.remaining_custom_style_count} left this month</AppText>
      <AppText color="textMuted">
        A style counts once, when its first drawing succeeds. After that you can reuse it.
      </AppText>
      <Button
        label="Create"
        icon={Plus}
        variant="secondary"
        isDisabled={!hasStylesLeft}
        onPress={() => router.push("/new/custom-style")}
        style={{ marginTop: spacing.md }}
      />
    </Panel>
  );

  return (
    <FlatList
      data={query.data}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? (
          <AppText color="textMuted" align="center">
            The styles you create will be kept here.
          </AppText>
        ) : (
          <QueryFallback query={query} skeleton={<Skeleton height={72} />} />
        )
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item: style }) => (
        <CustomStyleRow
          customStyle={style}
          isSelected={style.id === selectedId}
          isDisabled={!style.is_charged && !hasStylesLeft}
          onPress={() => selectCustomStyle(style)}
        />
      )}
    />
  );
}
