// What the plot under a result shows: `{ description, evaluate, xMin, xMax }`, with any of
// `area`, `marker`, `evaluateTangent` and `verticalLineX`.
import { isInfinitePoint } from '../../math/calculus/points/points.js';
import { compileExpression } from '../../math/expression/compileExpression.js';
import { estimateConstant } from '../../math/expression/estimateConstant.js';
import { formatSpeech } from '../../typesetting/formatSpeech.js';

const TANGENT_RADIUS = 1.25;
// Far from 0, the radius grows to this fraction of the point.
const RELATIVE_TANGENT_RADIUS = 0.1;
// How far an infinite interval is drawn past its finite part.
const INFINITE_EXTENT = 4;

function describeGraph({ x, typedFunction }) {
  return `Graph of ${formatSpeech(`f(${x}) = ${typedFunction}`)}`;
}

export function createTangentPlot({ typedExpression, point }, atPoint, notation) {
  const { status, functionValue, tangent } = atPoint;
  const x = point.value;
  const y = functionValue ? estimateConstant(functionValue).value : NaN;
  const radius = Math.max(TANGENT_RADIUS, RELATIVE_TANGENT_RADIUS * Math.abs(x));
  const location = formatSpeech(`${notation.x} = ${notation.formatPoint(point)}`);
  const evaluateTangent = (position) => y + tangent.slope.value * (position - x);
  return {
    description: `${describeGraph(notation)}${tangent ? ', with its tangent line at' : ' near'} ${location}`,
    evaluate: compileExpression(typedExpression),
    xMin: x - radius,
    xMax: x + radius,
    ...(Number.isFinite(y) && { marker: { x, y } }),
    ...(tangent && { evaluateTangent }),
    ...(status === 'verticalTangent' && { verticalLineX: x }),
  };
}

function getVisibleRange(from, to) {
  const extend = (bound) => INFINITE_EXTENT * Math.max(1, Number.isFinite(bound) ? bound : 0);
  const start = Number.isFinite(from) ? from : -extend(-to);
  const end = Number.isFinite(to) ? to : extend(from);
  const margin = start === end ? TANGENT_RADIUS : 0;
  return { xMin: start - margin, xMax: end + margin };
}

export function createAreaPlot({ typedExpression }, { status, interval, end }, notation) {
  const { lower, upper } = interval;
  const [from, to] = [lower, upper].map((point) => formatSpeech(notation.formatPoint(point)));
  const hasArea = status !== 'outsideDomain';
  return {
    description: `${describeGraph(notation)}${hasArea ? ', with the area shaded' : ''} from ${from} to ${to}`,
    evaluate: compileExpression(typedExpression),
    ...getVisibleRange(lower.value, upper.value),
    ...(hasArea && { area: { from: lower.value, to: upper.value } }),
    ...(end && !isInfinitePoint(end.point) && { verticalLineX: end.point.value }),
  };
}
