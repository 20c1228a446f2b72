export { default } from "../../../../components/Albums/MembersScreen";
