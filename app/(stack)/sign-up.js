export { default } from "../../components/Auth/SignUpScreen";
