export type NotesPicker = object;
