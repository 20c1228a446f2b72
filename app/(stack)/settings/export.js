export { default } from "../../../components/Export/ExportScreen";
