export { default } from "../../../../components/Account/ChangePasswordScreen";
