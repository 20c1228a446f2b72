export { default } from "../../../components/Account/DeleteAccountScreen";
