export { default } from "../../components/Invites/AcceptInviteScreen";
