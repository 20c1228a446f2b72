export { default } from "../../components/Search/SearchScreen";
