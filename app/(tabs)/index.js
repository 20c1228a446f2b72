export { default } from "../../components/Home/HomeScreen";
