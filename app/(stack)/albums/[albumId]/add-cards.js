export { default } from "../../../../components/Albums/AddCardsScreen";
