export { default } from "../../../../components/Albums/AlbumScreen";
