// The trend text: one `{ label, expr }` or `{ label, text }` row for each property of a function.
import { ZERO } from '../../math/expression/nodes.js';
import { createSet, evaluateValue } from '../../math/graph/analysis.js';
import { formatResult } from '../../typesetting/latex/formatValue.js';
import { formatList } from './GraphNotation.js';

const TREND_LABELS = { decreasing: 'Decreasing', increasing: 'Increasing', constant: 'Constant' };
const EXTREMUM_LABELS = { maximum: ['Maximum', 'Maxima'], minimum: ['Minimum', 'Minima'] };
const LOCAL_EXTREMUM_LABELS = {
  maximum: ['Local maximum', 'Local maxima'],
  minimum: ['Local minimum', 'Local minima'],
};

function createListFact(label, items, emptyText = 'None') {
  return items.length > 0 ? { label, expr: formatList(items) } : { label, text: emptyText };
}

/** A typed function may have, outside the x range, what the search did not find. */
function getEmptyText({ shape }) {
  return shape === 'custom' ? 'None in the x range' : 'None';
}

/** Lists the trends from left to right, by their first interval. */
function listTrendFacts(analysis, notation) {
  const getStart = ([{ from }]) => (from === null ? -Infinity : evaluateValue(from));
  return Object.entries(TREND_LABELS)
    .map(([trend, label]) => ({ label, intervals: analysis[trend] }))
    .filter(({ intervals }) => intervals.length > 0)
    .sort((left, right) => getStart(left.intervals) - getStart(right.intervals))
    .map((trend) => ({
      label: trend.label,
      expr: notation.formatSet(trend, 'x', analysis.period),
    }));
}

function createAsymptoteFact(analysis, notation) {
  const asymptotes = [
    ...analysis.verticalAsymptotes.map((x) => notation.formatXEquation(x, analysis.period)),
    ...analysis.endAsymptotes.map((line) => notation.formatLine(line)),
  ];
  return createListFact('Asymptotes', asymptotes, getEmptyText(analysis));
}

export function listInterceptFacts(analysis, notation) {
  const { zeros, zeroPeriod, zeroIntervals, yIntercept, isResolved } = analysis;
  const xIntercepts = [
    ...zeros.map((x) => notation.formatPoint({ x, y: ZERO }, zeroPeriod)),
    ...zeroIntervals.map((interval) => notation.formatSet(createSet(interval), 'x')),
  ];
  const yIntercepts = yIntercept === null ? [] : [notation.formatPoint({ x: ZERO, y: yIntercept })];
  const xLabel = zeros.length === 1 && !zeroPeriod ? 'x-intercept' : 'x-intercepts';
  return [
    ...(isResolved ? [createListFact(xLabel, xIntercepts, getEmptyText(analysis))] : []),
    createListFact('y-intercept', yIntercepts),
  ];
}

/** Returns one fact that lists `points`, or no fact if there are none. */
function listPointFacts(points, [singularLabel, pluralLabel], notation, period) {
  if (points.length === 0) return [];
  const label = points.length > 1 || period ? pluralLabel : singularLabel;
  return [{ label, expr: formatList(points.map((point) => notation.formatPoint(point, period))) }];
}

function listTurningPointFacts({ turningPoints, period }, notation, labelsByKind) {
  return Object.entries(labelsByKind).flatMap(([kind, labels]) => {
    const points = turningPoints.filter((point) => point.kind === kind);
    return listPointFacts(points, labels, notation, period);
  });
}

function listPeriodicFacts({ period, phaseShift, midline }, notation) {
  const formatLength = (x) =>
    notation.isInDegrees ? notation.formatX(x) : formatResult(x, notation.format);
  return [
    { label: 'Period', expr: formatLength(period) },
    { label: 'Phase shift', expr: formatLength(phaseShift) },
    { label: 'Midline', expr: notation.formatYEquation(midline) },
  ];
}

const SHAPE_FACTS = {
  constant: () => [{ label: 'Slope', expr: '0' }],
  linear: ({ slope }, { format }) => [{ label: 'Slope', expr: formatResult(slope, format) }],
  quadratic: ({ turningPoints: [vertex] }, notation) => [
    { label: `Vertex (${vertex.kind})`, expr: notation.formatPoint(vertex) },
    { label: 'Axis of symmetry', expr: notation.formatXEquation(vertex.x) },
  ],
  wave: (analysis, notation) => [
    { label: 'Amplitude', expr: formatResult(analysis.amplitude, notation.format) },
    ...listPeriodicFacts(analysis, notation),
    ...listTurningPointFacts(analysis, notation, EXTREMUM_LABELS),
  ],
  tangent: listPeriodicFacts,
  inverse: () => [],
  sqrt: ({ endPoints }, notation) => [
    { label: 'Starts at', expr: notation.formatPoint(endPoints[0]) },
  ],
  custom: (analysis, notation) => [
    ...listTurningPointFacts(analysis, notation, LOCAL_EXTREMUM_LABELS),
    ...listPointFacts(analysis.holes, ['Hole', 'Holes'], notation),
  ],
};

export function listFacts(analysis, interceptFacts, notation) {
  if (!analysis.isResolved) return interceptFacts;
  if (analysis.domain.intervals.length === 0)
    return [{ label: 'In this x range', text: 'Outside domain' }];
  const scope = analysis.shape === 'custom' ? ' (in the x range)' : '';
  return [
    ...listTrendFacts(analysis, notation),
    createAsymptoteFact(analysis, notation),
    ...interceptFacts,
    ...SHAPE_FACTS[analysis.shape](analysis, notation),
    { label: `Domain${scope}`, expr: notation.formatSet(analysis.domain, 'x', analysis.period) },
    { label: `Range${scope}`, expr: notation.formatSet(analysis.range, 'y') },
  ];
}
