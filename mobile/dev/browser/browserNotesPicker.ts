import type { FileStore } from '../../src/services/files/fileStore';
import { createDeviceNotesPicker } from '../../src/services/imports/deviceNotesPicker';
import type { NotesPicker } from '../../src/services/imports/notesPicker';

export interface BrowserNotesPicker extends NotesPicker {
  script: { cameraPermission: 'granted' | 'denied' };
}

/** Expo's pickers open the browser's file chooser, so only the form part differs from a phone. */
export function createBrowserNotesPicker(dependencies: {
  files: FileStore;
  createId: () => string;
}): BrowserNotesPicker {
  const picker = createDeviceNotesPicker(dependencies);
  const script: BrowserNotesPicker['script'] = { cameraPermission: 'granted' };
  return {
    ...picker,
    script,
    takePhoto: async () => (script.cameraPermission === 'denied' ? 'denied' : picker.takePhoto()),
    createFormPart: async ({ name, mimeType }) =>
      new File([await dependencies.files.readBytes(name)], name, { type: mimeType }),
  };
}
