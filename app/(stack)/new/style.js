export { default } from "../../../components/NewEntry/StyleScreen";
