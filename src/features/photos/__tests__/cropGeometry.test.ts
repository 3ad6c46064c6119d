import fc from 'fast-check';
import { applyCropChange, getCropRectangle, getCircleFitZoom } from '../cropGeometry';

const FRAME = { width: 400, height: 500 };
const LANDSCAPE_IMAGE = { width: 2000, height: 1000 };
const CENTERED = { zoom: 1, offsetX: 0, offsetY: 0 };
const TOLERANCE_PX = 1e-6;

function getCropAfter(changes, image = LANDSCAPE_IMAGE) {
  const transform = changes.reduce(
    (current, change) => applyCropChange(current, change, { image, frame: FRAME, minZoom: 1 }),
    CENTERED,
  );
  return getCropRectangle(transform, image, FRAME);
}

test('starts with the largest centered crop', () => {
  expect(getCropAfter([])).toEqual({ originX: 600, originY: 0, width: 800, height: 1000 });
});

test('moves the crop left when the photo is dragged right', () => {
  expect(getCropAfter([{ deltaX: 100 }]).originX).toBe(400);
});

test('zooms around the center of the frame', () => {
  expect(getCropAfter([{ deltaX: 100 }, { zoomFactor: 2 }])).toEqual({
    originX: 600,
    originY: 250,
    width: 400,
    height: 500,
  });
});

test('zooms out until the diagonal of the image equals the diameter of the circle', () => {
  const image = { width: 400, height: 300 };
  const frame = { width: 100, height: 100 };
  const bounds = { image, frame, minZoom: getCircleFitZoom(image) };
  const transform = applyCropChange(CENTERED, { zoomFactor: 0.01 }, bounds);
  expect(getCropRectangle(transform, image, frame).width).toBeCloseTo(500);
});

test('keeps the crop inside the image after any gestures', () => {
  const side = fc.integer({ min: 50, max: 8000 });
  const delta = fc.integer({ min: -3000, max: 3000 });
  const change = fc.record({
    zoomFactor: fc.double({ min: 0.1, max: 5, noNaN: true }),
    deltaX: delta,
    deltaY: delta,
  });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(change), (image, changes) => {
      const { originX, originY, width, height } = getCropAfter(changes, image);
      const margins = [
        originX,
        originY,
        image.width - originX - width,
        image.height - originY - height,
      ];
      expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE_PX);
    }),
    { seed: 1 },
  );
});
