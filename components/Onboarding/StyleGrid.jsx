export default function StyleGrid() {
  return null;
}
