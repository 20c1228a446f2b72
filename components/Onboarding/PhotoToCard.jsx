export default function PhotoToCard() {
  return null;
}
