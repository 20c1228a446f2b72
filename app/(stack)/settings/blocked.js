export { default } from "../../../components/Blocks/BlockedPeopleScreen";
