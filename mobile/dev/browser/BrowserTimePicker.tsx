export function BrowserTimePicker() {
  return null;
}
