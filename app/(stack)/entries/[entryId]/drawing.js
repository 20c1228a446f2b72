export { default } from "../../../../components/Drawing/DrawingScreen";
