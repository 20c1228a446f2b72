export { default } from "../../../../components/Account/ProfileScreen";
