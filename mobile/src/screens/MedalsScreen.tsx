export function MedalsScreen() {
  return null;
}
