export { default } from "../components/App/NotFoundScreen";
