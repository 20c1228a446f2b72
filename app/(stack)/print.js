export { default } from "../../components/Print/PrintScreen";
