import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useHasAccount } from "../../hooks/useHasAccount";
import { completeOnboarding } from "../../stores/deviceStore";
import { parseInviteCode } from "../../utils/invites";
import AccountPrompt from "../Albums/AccountPrompt";
import OfflineBanner from "../common/OfflineBanner";
import InviteLayout from "./InviteLayout";
import InviteOffer from "./InviteOffer";
import InviteRefusal from "./InviteRefusal";
import InviteSummary from "./InviteSummary";

export default function AcceptInviteScreen() {
  const code = parseInviteCode(useLocalSearchParams().code);
  const hasAccount = useHasAccount();

  useEffect(() => {
    completeOnboarding();
  }, []);

  if (code === null) return <InviteRefusal errorCode="invite_unavailable" />;
  if (hasAccount) return <InviteOffer key={code} code={code} />;
  return (
    <InviteLayout
      footer={
        <>
          <OfflineBanner message="You can join when you're back." />
          <AccountPrompt next={`/invite/${code}`} />
        </>
      }
    >
      <InviteSummary
        title="You're invited to an album"
        message="Albums are private, so sign in to see whose it is and join. An account is free."
      />
    </InviteLayout>
  );
}
