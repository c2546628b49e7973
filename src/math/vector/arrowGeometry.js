// SVG path data and label positions for arrows. A position is `{ x, y }` in screen points.
import { clampValue } from '../plotting/viewport.js';

const HEAD_LENGTH = 10;
const HEAD_HALF_ANGLE = 0.42;
const DOT_RADIUS = 2.5;
const LABEL_DISTANCE = 15;
const MAX_ARC_RADIUS = 30;
const MIN_ARC_RADIUS = 14;
const ARC_RADIUS_FRACTION = 0.45;
const RIGHT_ANGLE_SIDE = 13;
const MIN_LABELED_ANGLE = 0.4;

function formatPosition({ x, y }) {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getDistance(from, to) {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getHeading(from, to) {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

function movePosition({ x, y }, heading, distance) {
  'worklet';
  return { x: x + distance * Math.cos(heading), y: y + distance * Math.sin(heading) };
}

export function formatSegmentPath(from, to) {
  'worklet';
  return `M${formatPosition(from)}L${formatPosition(to)}`;
}

/** A shaft and a closed head, to stroke and fill. An arrow that is zero or seen end-on is a dot. */
export function formatArrowPath(tail, tip) {
  'worklet';
  const length = getDistance(tail, tip);
  if (length < DOT_RADIUS) {
    const left = formatPosition(movePosition(tip, 0, -DOT_RADIUS));
    const right = formatPosition(movePosition(tip, 0, DOT_RADIUS));
    const arc = `A${DOT_RADIUS} ${DOT_RADIUS} 0 0 0 `;
    return `M${left}${arc}${right}${arc}${left}`;
  }
  const heading = getHeading(tip, tail);
  const headLength = Math.min(HEAD_LENGTH, length);
  const firstCorner = formatPosition(movePosition(tip, heading - HEAD_HALF_ANGLE, headLength));
  const secondCorner = formatPosition(movePosition(tip, heading + HEAD_HALF_ANGLE, headLength));
  return `${formatSegmentPath(tail, tip)}M${formatPosition(tip)}L${firstCorner}L${secondCorner}Z`;
}

/** Returns the center of a label past `tip`, turned clockwise from the arrow by `offsetAngle`. */
export function getLabelPosition(tail, tip, offsetAngle) {
  'worklet';
  return movePosition(tip, getHeading(tail, tip) + offsetAngle, LABEL_DISTANCE);
}

/** Returns the clockwise angle from `firstTip` to `secondTip` at `vertex`, from −π to π. */
export function getSignedAngle(vertex, firstTip, secondTip) {
  const difference = getHeading(vertex, secondTip) - getHeading(vertex, firstTip);
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

export function createRightAngleMarker(vertex, firstTip, secondTip) {
  const start = movePosition(vertex, getHeading(vertex, firstTip), RIGHT_ANGLE_SIDE);
  const corner = movePosition(start, getHeading(vertex, secondTip), RIGHT_ANGLE_SIDE);
  const end = movePosition(vertex, getHeading(vertex, secondTip), RIGHT_ANGLE_SIDE);
  return { path: `${formatSegmentPath(start, corner)}L${formatPosition(end)}` };
}

/** Returns the arc's `path`, and a `labelPosition` if a label fits between the arrows. */
export function createArcMarker(vertex, firstTip, secondTip) {
  const shorterLength = Math.min(getDistance(vertex, firstTip), getDistance(vertex, secondTip));
  const radius = clampValue(shorterLength * ARC_RADIUS_FRACTION, MIN_ARC_RADIUS, MAX_ARC_RADIUS);
  const heading = getHeading(vertex, firstTip);
  const angle = getSignedAngle(vertex, firstTip, secondTip);

  const start = formatPosition(movePosition(vertex, heading, radius));
  const end = formatPosition(movePosition(vertex, heading + angle, radius));
  const path = `M${start}A${radius} ${radius} 0 0 ${angle > 0 ? 1 : 0} ${end}`;
  if (Math.abs(angle) < MIN_LABELED_ANGLE) return { path };
  return {
    path,
    labelPosition: movePosition(vertex, heading + angle / 2, radius + LABEL_DISTANCE),
  };
}
