// Replaces expo-image-manipulator. Every image that it loads is 3000 × 4000 pixels.
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const renderedImage = {
  width: 3000,
  height: 4000,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/saved', width: 1600, height: 2000 })),
  release: jest.fn(),
};

export const context = {
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(async () => renderedImage),
  release: jest.fn(),
};

export const ImageManipulator = { manipulate: jest.fn(() => context) };
