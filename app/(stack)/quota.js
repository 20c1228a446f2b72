export { default } from "../../components/Plans/QuotaScreen";
