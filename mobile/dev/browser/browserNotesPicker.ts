export function createBrowserNotesPicker(_: object) {
  return {};
}
