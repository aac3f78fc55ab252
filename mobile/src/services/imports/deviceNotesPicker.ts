export function createDeviceNotesPicker(_: object) {
  return {};
}
