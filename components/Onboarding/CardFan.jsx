export default function CardFan() {
  return null;
}
