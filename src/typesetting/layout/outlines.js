// Signs that stretch, as filled outlines. An outline is a list of SVG path commands, each an array
// of the command letter and its absolute x, y pairs.
import { AXIS_HEIGHT, RULE_THICKNESS } from './boxes.js';

// The pairs after the first of a move command are lines.
function tracePolygon(points) {
  return [['M'].concat(...points), ['Z']];
}

function traceRectangle(left, top, right, bottom) {
  return [['M', left, top, right, top, right, bottom, left, bottom], ['Z']];
}

function transformOutline(outline, mapX, mapY) {
  return outline.map(([command, ...coordinates]) => [
    command,
    ...coordinates.map((value, index) => (index % 2 === 0 ? mapX(value) : mapY(value))),
  ]);
}

export function createRuleBox(width, height, style) {
  return { width, height, depth: 0, style, outline: traceRectangle(0, -height, width, 0) };
}

function traceParenthesis({ width, top, bottom, size }) {
  const tipX = width - 0.05 * size;
  const outerX = -0.04 * size;
  const innerX = outerX + 0.11 * size;
  const reach = (bottom - top) * 0.26;
  const tipHeight = 0.04 * size;
  return [
    ['M', tipX, top],
    ['C', outerX, top + reach, outerX, bottom - reach, tipX, bottom],
    ['L', tipX, bottom - tipHeight],
    ['C', innerX, bottom - reach, innerX, top + reach, tipX, top + tipHeight],
    ['Z'],
  ];
}

function traceStraightDelimiter(delimiter, { width, top, bottom, size }) {
  const left = 0.11 * size;
  const right = width - 0.04 * size;
  const thickness = RULE_THICKNESS * size;
  return [
    ...traceRectangle(left, top, left + thickness, bottom),
    ...('[]⌈⌉'.includes(delimiter) ? traceRectangle(left, top, right, top + thickness) : []),
    ...('[]⌊⌋'.includes(delimiter) ? traceRectangle(left, bottom - thickness, right, bottom) : []),
  ];
}

export function createDelimiterBox(delimiter, { height, depth }, style) {
  const width = (delimiter === '|' ? 0.275 : 0.4) * style.size;
  const frame = { width, top: -height, bottom: depth, size: style.size };
  const openingOutline = '()'.includes(delimiter)
    ? traceParenthesis(frame)
    : traceStraightDelimiter(delimiter, frame);
  const outline = ')]⌋⌉'.includes(delimiter)
    ? transformOutline(
        openingOutline,
        (x) => width - x,
        (y) => y,
      )
    : openingOutline;
  return { width, height, depth, style, outline };
}

/** The radical sign, whose bar extends `barWidth` past the box. `hookY` is where an index sits. */
export function createRadicalSignBox({ height, depth }, barWidth, style) {
  const { size } = style;
  const width = 0.5 * size + 0.08 * (height + depth);
  const thickness = RULE_THICKNESS * size;
  const hookY = depth - Math.min(0.52 * (height + depth), 0.75 * size);
  const outline = tracePolygon([
    [0.03 * size, hookY + 0.09 * size],
    [0.18 * size, hookY],
    [0.32 * size, depth - 0.17 * size],
    [width - 0.04 * size, -height],
    [width + barWidth, -height],
    [width + barWidth, thickness - height],
    [width, thickness - height],
    [0.325 * size, depth],
    [0.285 * size, depth],
    [0.115 * size, hookY + 0.085 * size],
    [0.05 * size, hookY + 0.12 * size],
  ]);
  return { width, height, depth, style, outline, hookY };
}

// The upper half of the integral sign, around its center. The lower half is its point reflection.
const INTEGRAL_UPPER_HALF = [
  ['C', -0.02, -0.42, 0.02, -0.95, 0.23, -0.95],
  ['C', 0.35, -0.95, 0.35, -0.8, 0.26, -0.8],
  ['C', 0.19, -0.8, 0.23, -0.905, 0.19, -0.905],
  ['C', 0.11, -0.905, 0.09, -0.42, 0.055, 0],
];
const INTEGRAL_OUTLINE = [
  ['M', -0.055, 0],
  ...INTEGRAL_UPPER_HALF,
  ...transformOutline(
    INTEGRAL_UPPER_HALF,
    (x) => -x,
    (y) => -y,
  ),
  ['Z'],
];

export function createIntegralBox(style) {
  const { size } = style;
  return {
    width: 0.68 * size,
    height: (0.95 + AXIS_HEIGHT) * size,
    depth: (0.95 - AXIS_HEIGHT) * size,
    style,
    outline: transformOutline(
      INTEGRAL_OUTLINE,
      (x) => (x + 0.34) * size,
      (y) => (y - AXIS_HEIGHT) * size,
    ),
  };
}

export function createHatBox(width, style) {
  const height = 0.16 * style.size;
  const outline = tracePolygon([
    [0, 0],
    [width / 2, -height],
    [width, 0],
    [width / 2, -height / 2],
  ]);
  return { width, height, depth: 0, style, outline };
}
