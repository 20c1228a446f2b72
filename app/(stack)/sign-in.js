export { default } from "../../components/Auth/SignInScreen";
