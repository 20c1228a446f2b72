export { default } from "../../components/Account/AccountScreen";
