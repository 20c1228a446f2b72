import Screen from "../common/Screen";
import StackHeader from "../Header/StackHeader";

/** The frame that every state of the Accept screen shares. */
export default function InviteLayout({ footer, children }) {
  return (
    <Screen header={<StackHeader isModal title="Invite" />} footer={footer}>
      {children}
    </Screen>
  );
}
