export { default } from "../../components/Print/PosterScreen";
