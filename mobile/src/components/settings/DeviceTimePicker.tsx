export function DeviceTimePicker() {
  return null;
}
