import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { styled } from "styled-components/native";
import { useRevokeInviteMutation } from "../../api/invites";
import { spacing } from "../../constants/theme";
import { useIsOffline } from "../../stores/connectivityStore";
import { formatMonthAndDay, getLocalIsoDate } from "../../utils/dates";
import { formatInviteCode } from "../../utils/invites";
import MutationDialog from "../Albums/MutationDialog";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Panel from "../common/Panel";
import InviteCode from "./InviteCode";

/** @param {import("../../api/invites").Invite} props.invite */
export default function OpenInvite({ albumId, invite, onShare }) {
  const isOffline = useIsOffline();
  const revocation = useRevokeInviteMutation(albumId);
  const [isConfirming, setIsConfirming] = useState(false);
  const formattedCode = formatInviteCode(invite.code);

  return (
    <Panel>
      <InviteCode code={invite.code} />
      <AppText variant="caption" color="textMuted" align="center">
        Not used yet · Works until {formatMonthAndDay(getLocalIsoDate(invite.expires_at))}
      </AppText>
      <Actions>
        <Action
          label="Revoke"
          aria-label={`Revoke ${formattedCode}`}
          variant="neutral"
          isCompact
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
        <Action
          label="Share"
          aria-label={`Share ${formattedCode}`}
          icon={Share}
          variant="secondary"
          isCompact
          isDisabled={isOffline}
          onPress={onShare}
        />
      </Actions>
      <MutationDialog
        isVisible={isConfirming}
        title="Revoke this invite?"
        message={`The code ${formattedCode} and its link stop working.`}
        confirmLabel="Revoke invite"
        mutation={revocation}
        variables={invite.code}
        onClose={() => setIsConfirming(false)}
      />
    </Panel>
  );
}

const Actions = styled.View`
  flex-flow: row wrap;
  gap: ${spacing.sm}px;
`;

const Action = styled(Button)`
  flex-grow: 1;
  min-width: 45%;
`;
