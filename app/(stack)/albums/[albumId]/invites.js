export { default } from "../../../../components/Invites/InvitesScreen";
