export { default } from "../../../components/NewEntry/PhotoScreen";
