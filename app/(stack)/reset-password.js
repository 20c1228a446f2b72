export { default } from "../../components/Auth/ResetPasswordScreen";
