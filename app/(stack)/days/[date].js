export { default } from "../../../components/Calendar/DayScreen";
