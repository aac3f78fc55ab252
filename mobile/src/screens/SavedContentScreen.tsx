export function SavedContentScreen() {
  return null;
}
