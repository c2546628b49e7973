import { ISOMETRIC_CAMERA, MAX_ELEVATION, orbitCamera, projectPoint } from './camera.js';

const FRAME = { center: { x: 0, y: 0 }, radius: 100 };
const ISOMETRIC_AXIS_LENGTH = 100 * Math.sqrt(2 / 3);

test.each([
  ['x', [1, 0, 0], 210],
  ['y', [0, 1, 0], 330],
  ['z', [0, 0, 1], 90],
])(
  'the isometric camera draws the %s-axis %j at %s°, which is right-handed',
  (_, axis, degrees) => {
    const angle = (degrees * Math.PI) / 180;
    expect(projectPoint(axis, ISOMETRIC_CAMERA, FRAME)).toEqual({
      x: expect.closeTo(ISOMETRIC_AXIS_LENGTH * Math.cos(angle)),
      y: expect.closeTo(-ISOMETRIC_AXIS_LENGTH * Math.sin(angle)),
    });
  },
);

test('the point nearest to the camera follows a drag', () => {
  const { x, y } = projectPoint([1, 1, 1], orbitCamera(ISOMETRIC_CAMERA, 10, -10, FRAME), FRAME);
  expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
});

test('a drag stops at the view from above', () => {
  expect(orbitCamera(ISOMETRIC_CAMERA, 0, 1000, FRAME).elevation).toBe(MAX_ELEVATION);
});
