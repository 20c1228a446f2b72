export { default } from "../../../../../components/Albums/CardScreen";
