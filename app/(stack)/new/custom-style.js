export { default } from "../../../components/NewEntry/CustomStyleScreen";
