export { default } from "../../components/Plans/PlansScreen";
