export { default } from "../../../../components/Entry/EntryScreen";
