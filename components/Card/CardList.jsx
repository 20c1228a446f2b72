import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, View } from "react-native";
import { styled, useTheme } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import AppText from "../common/AppText";
import Notice from "../common/Notice";

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

function NextPageStatus({ query }) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  if (!query.hasNextPage) return null;
  if (isOffline) {
    return (
      <Status>
        <AppText variant="caption" color="textMuted" align="center">
          Older cards load when you&apos;re back online.
        </AppText>
      </Status>
    );
  }
  return (
    <Status>
      {query.isFetchNextPageError && !query.isFetching ? (
        <Notice
          tone="error"
          message="Couldn't load older cards."
          actionLabel="Try again"
          onAction={() => query.fetchNextPage()}
        />
      ) : (
        <ActivityIndicator color={colors.primary} aria-label="Loading older cards" />
      )}
    </Status>
  );
}

/**
 * A virtualized list of the rows of utils/diaryRows.js, which loads the next page of the infinite
 * `query` near its end. Other props go to FlashList.
 *
 * @param {(card: object) => import("react").ReactNode} props.renderCard
 */
export default function CardList({
  query,
  rows,
  renderCard,
  bottomPadding = spacing.xl,
  ...listProps
}) {
  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching a page cancels a running refetch, which would leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item: row }) {
    if (row.type === "heading") {
      return (
        <Heading variant="script" role="heading">
          {row.title}
        </Heading>
      );
    }
    return (
      <Row>
        {row.cards.map((card, columnIndex) => (
          // Keys by column let FlashList recycle a row's views.
          <View key={columnIndex}>{renderCard(card)}</View>
        ))}
      </Row>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // Keeping the position would leave a new first card above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      {...listProps}
    />
  );
}

const Heading = styled(AppText)`
  padding: ${spacing.md}px ${spacing.screen}px 0;
`;

const Row = styled.View`
  flex-direction: row;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px ${spacing.screen}px;
`;

const Status = styled.View`
  padding: ${spacing.lg}px ${spacing.screen}px;
`;
