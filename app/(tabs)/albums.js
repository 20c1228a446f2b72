export { default } from "../../components/Albums/AlbumsScreen";
