export { default } from "../../../components/Reminder/ReminderScreen";
