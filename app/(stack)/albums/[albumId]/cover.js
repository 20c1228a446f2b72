export { default } from "../../../../components/Albums/CoverScreen";
