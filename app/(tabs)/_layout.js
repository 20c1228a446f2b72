export { default } from "../../components/App/TabsLayout";
