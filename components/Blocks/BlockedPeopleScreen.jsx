import { useBlockedPeopleQuery } from "../../api/blocks";
import { useHasAccount } from "../../hooks/useHasAccount";
import AccountPrompt from "../Albums/AccountPrompt";
import AppText from "../common/AppText";
import Button from "../common/Button";
import OfflineBanner from "../common/OfflineBanner";
import Panel from "../common/Panel";
import QueryFallback from "../common/QueryFallback";
import RowsSkeleton from "../common/RowsSkeleton";
import Screen from "../common/Screen";
import StateView from "../common/StateView";
import StackHeader from "../Header/StackHeader";
import BlockedPersonRow from "./BlockedPersonRow";

function BlockedPeople() {
  const query = useBlockedPeopleQuery();
  const people = query.data;

  if (!people) return <QueryFallback query={query} skeleton={<RowsSkeleton />} />;
  if (people.length === 0) {
    return (
      <StateView
        pose="waving"
        title="You haven't blocked anyone"
        message="You can block a person from their card, their comment or an album's members."
      />
    );
  }
  return (
    <>
      <OfflineBanner message="Unblocking is back when you are." />
      <Panel isList>
        {people.map((person) => (
          <BlockedPersonRow key={person.id} person={person} />
        ))}
      </Panel>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <AppText variant="caption" color="textMuted" align="center">
        You don&apos;t see these people&apos;s cards or comments, and invites between you don&apos;t
        work.
      </AppText>
    </>
  );
}

export default function BlockedPeopleScreen() {
  const hasAccount = useHasAccount();
  return (
    <Screen header={<StackHeader title="Blocked people" />}>
      {hasAccount ? (
        <BlockedPeople />
      ) : (
        <StateView pose="waving" title="Sign in to see who you've blocked">
          <AccountPrompt />
        </StateView>
      )}
    </Screen>
  );
}
