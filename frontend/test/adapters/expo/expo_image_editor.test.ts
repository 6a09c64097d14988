import { expoImageEditor, normalizePhoto } from '@/adapters/expo/expo_image_editor';

const SAVED_PHOTO = { uri: 'file:///saved.jpg', width: 300, height: 200 };
const mockImage = { saveAsync: jest.fn(async () => SAVED_PHOTO), release: jest.fn() };
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  rotate: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

beforeEach(() => jest.clearAllMocks());

it('returns the saved file of a crop', async () => {
  const rectangle = { originX: 10, originY: 20, width: 300, height: 200 };

  expect(await expoImageEditor.crop('file:///card.jpg', rectangle)).toEqual(SAVED_PHOTO);
  expect(mockContext.crop).toHaveBeenCalledWith(rectangle);
});

it('releases the native bitmaps after an edit', async () => {
  await expoImageEditor.rotate('file:///card.jpg', 90);

  expect(mockContext.release).toHaveBeenCalled();
  expect(mockImage.release).toHaveBeenCalled();
});

it('limits the longer side of a large photo', async () => {
  await normalizePhoto({ uri: 'file:///card.heic', width: 3024, height: 4032 });

  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2400 });
});

it('does not enlarge a small photo', async () => {
  await normalizePhoto({ uri: 'file:///card.png', width: 800, height: 600 });

  expect(mockContext.resize).not.toHaveBeenCalled();
});
