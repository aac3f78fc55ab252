export function createFakeNotesPicker(_: object) {
  return {};
}
