export { default } from "../../../../components/Account/ChangeNameScreen";
