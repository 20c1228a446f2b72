import Constants from "expo-constants";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import FileText from "lucide-react-native/icons/file-text";
import LogOut from "lucide-react-native/icons/log-out";
import Shield from "lucide-react-native/icons/shield";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { styled } from "styled-components/native";
import { useMeQuery } from "../../api/me";
import { radii, spacing } from "../../constants/theme";
import { useAllowance } from "../../hooks/useAllowance";
import { useHasAccount } from "../../hooks/useHasAccount";
import { openPrivacyPolicy, openSubscriptionSettings, openTerms } from "../../utils/links";
import AppText from "../common/AppText";
import InlineFallback from "../common/InlineFallback";
import ListRow from "../common/ListRow";
import OfflineBanner from "../common/OfflineBanner";
import Panel from "../common/Panel";
import Screen from "../common/Screen";
import Skeleton from "../common/Skeleton";
import AccountHeader from "./AccountHeader";
import ExternalLinkRow from "./ExternalLinkRow";
import PlanPanel from "./PlanPanel";
import SettingsPanel from "./SettingsPanel";
import SignOutDialog from "./SignOutDialog";

export default function AccountScreen() {
  const allowance = useAllowance();
  const isAccountSession = useHasAccount();
  const hasAccount = allowance ? !allowance.is_guest : isAccountSession;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen isTab header={<AccountHeader me={allowance} />}>
      <Top>
        <OfflineBanner message="Connect to make changes." />
        {allowance ? <PlanPanel allowance={allowance} /> : <PlanFallback />}
      </Top>
      <SettingsPanel hasAccount={hasAccount} />
      <Panel isList>
        {allowance?.period_end && (
          <>
            <ListRow icon={Sparkles} label="Change plan" onPress={() => router.push("/plans")} />
            <ExternalLinkRow
              icon={CreditCard}
              label="Manage subscription"
              onPress={openSubscriptionSettings}
            />
          </>
        )}
        <ExternalLinkRow icon={Shield} label="Privacy policy" onPress={openPrivacyPolicy} />
        <ExternalLinkRow icon={FileText} label="Terms of use" onPress={openTerms} />
      </Panel>
      <Panel isList>
        {hasAccount && (
          <ListRow icon={LogOut} label="Sign out" onPress={() => setIsConfirmingSignOut(true)} />
        )}
        <ListRow
          icon={Trash2}
          label={hasAccount ? "Delete account" : "Delete my data"}
          isDestructive
          onPress={() => router.push("/settings/delete-account")}
        />
      </Panel>
      <AppText variant="caption" color="textMuted" align="center">
        {Constants.expoConfig.name} {Constants.expoConfig.version}
      </AppText>
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

/** Stands in for the plan alone, so that the device's settings and Sign out stay reachable. */
function PlanFallback() {
  const meQuery = useMeQuery();
  return (
    <InlineFallback
      query={meQuery}
      errorMessage="Couldn't load your account."
      skeleton={<Skeleton height={120} radius={radii.panel} />}
    />
  );
}

const Top = styled.View`
  gap: ${spacing.lg}px;
  margin-top: ${spacing.sm}px;
`;
