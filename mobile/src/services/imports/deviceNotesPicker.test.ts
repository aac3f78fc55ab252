import { getDocumentAsync } from 'expo-document-picker';
import * as imagePicker from 'expo-image-picker';
import { createTestId } from '../../../test/factories';
import { createMemoryFileStore } from '../../../test/memoryServices';
import { createDeviceNotesPicker } from './deviceNotesPicker';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const mockPicker = jest.mocked(imagePicker);

function buildResult(width: number, height: number): imagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri: 'file:///original.heic', width, height }] };
}

function createPicker() {
  const files = createMemoryFileStore();
  const moveFrom = jest.spyOn(files, 'moveFrom');
  return { moveFrom, picker: createDeviceNotesPicker({ files, createId: createTestId }) };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockContext.renderAsync.mockResolvedValue({
    saveAsync: async () => ({ uri: 'file:///downscaled.jpg' }),
    release: jest.fn(),
  });
});

test('stores a large photo with its longer side downscaled', async () => {
  const { picker, moveFrom } = createPicker();
  mockPicker.launchImageLibraryAsync.mockResolvedValue(buildResult(3024, 4032));

  const [photo] = await picker.choosePhotos(20);

  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2500 });
  expect(moveFrom).toHaveBeenLastCalledWith('file:///downscaled.jpg', photo!.name);
});

test('removes the original of a downscaled photo from the cache', async () => {
  const { picker, moveFrom } = createPicker();
  mockPicker.launchImageLibraryAsync.mockResolvedValue(buildResult(3024, 4032));

  const [photo] = await picker.choosePhotos(20);

  expect(moveFrom).toHaveBeenCalledWith('file:///original.heic', photo!.name);
});

test('does not enlarge a small photo', async () => {
  mockPicker.launchImageLibraryAsync.mockResolvedValue(buildResult(800, 600));

  await createPicker().picker.choosePhotos(20);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('keeps the original of a photo that the phone cannot decode', async () => {
  const { picker, moveFrom } = createPicker();
  mockPicker.launchImageLibraryAsync.mockResolvedValue(buildResult(0, 0));
  mockContext.renderAsync.mockRejectedValue(new Error('Could not load the image.'));

  const [photo] = await picker.choosePhotos(20);

  expect(moveFrom).toHaveBeenLastCalledWith('file:///original.heic', photo!.name);
});

test('does not open the camera without permission', async () => {
  const response = { granted: false } as imagePicker.CameraPermissionResponse;
  mockPicker.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await createPicker().picker.takePhoto()).toBe('denied');
  expect(mockPicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('stores the pending camera result', async () => {
  mockPicker.getPendingResultAsync.mockResolvedValue(buildResult(800, 600));

  expect(await createPicker().picker.recoverPendingPhotos()).toHaveLength(1);
});

test('copies a PDF from a content URI without converting it', async () => {
  const { picker, moveFrom } = createPicker();
  const asset = { uri: 'content://documents/7', name: 'unit 4.pdf', size: 9, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const pdf = await picker.choosePdf();

  expect(pdf).toMatchObject({ displayName: 'unit 4.pdf', byteCount: 9 });
  expect(moveFrom).toHaveBeenCalledWith('content://documents/7', pdf!.name);
});
