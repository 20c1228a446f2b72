export { default } from "../../../components/NewEntry/TitleScreen";
