export { default } from "../../../../components/Account/ChangeEmailScreen";
