export { default } from "../../../components/Lock/LockSettingsScreen";
