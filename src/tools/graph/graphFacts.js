// The trend text: one `{ label, expr }` or `{ label, text }` row for each property of a function.
import { ZERO } from '../../math/expression/nodes.js';
import { formatResult } from '../../typesetting/latex/formatValue.js';
import { formatList } from './GraphNotation.js';

const TREND_LABELS = { decreasing: 'Decreasing', increasing: 'Increasing', constant: 'Constant' };

function createListFact(label, items) {
  return items.length > 0 ? { label, expr: formatList(items) } : { label, text: 'None' };
}

function listTrendFacts(analysis, notation) {
  const facts = Object.entries(TREND_LABELS)
    .filter(([trend]) => analysis[trend].length > 0)
    .map(([trend, label]) =>
      createListFact(
        label,
        analysis[trend].map((interval) => notation.formatInterval(interval, 'x', analysis.period)),
      ),
    );
  const fallsFirst = analysis.decreasing[0]?.from === null;
  return fallsFirst ? facts : facts.reverse();
}

function createAsymptoteFact({ verticalAsymptotes, horizontalAsymptotes, period }, notation) {
  return createListFact('Asymptotes', [
    ...verticalAsymptotes.map((x) => notation.formatXEquation(x, period)),
    ...horizontalAsymptotes.map((y) => notation.formatYEquation(y)),
  ]);
}

export function listInterceptFacts(analysis, notation) {
  const { zeros, zeroPeriod, zeroIntervals, yIntercept, isResolved } = analysis;
  const xIntercepts = [
    ...zeros.map((x) => notation.formatPoint({ x, y: ZERO }, zeroPeriod)),
    ...zeroIntervals.map((interval) => notation.formatInterval(interval, 'x')),
  ];
  const yIntercepts = yIntercept === null ? [] : [notation.formatPoint({ x: ZERO, y: yIntercept })];
  const xLabel = zeros.length === 1 && !zeroPeriod ? 'x-intercept' : 'x-intercepts';
  return [
    ...(isResolved ? [createListFact(xLabel, xIntercepts)] : []),
    createListFact('y-intercept', yIntercepts),
  ];
}

function listTurningPointFacts({ turningPoints, period }, notation, labelsByKind) {
  return Object.entries(labelsByKind).flatMap(([kind, label]) => {
    const points = turningPoints.filter((point) => point.kind === kind);
    if (points.length === 0) return [];
    return createListFact(
      label,
      points.map((point) => notation.formatPoint(point, period)),
    );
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
    ...listTurningPointFacts(analysis, notation, { maximum: 'Maxima', minimum: 'Minima' }),
  ],
  tangent: listPeriodicFacts,
  inverse: () => [],
  sqrt: ({ endPoints }, notation) => [
    { label: 'Starts at', expr: notation.formatPoint(endPoints[0]) },
  ],
  custom: (analysis, notation) =>
    listTurningPointFacts(analysis, notation, {
      maximum: 'Local maximum',
      minimum: 'Local minimum',
    }),
};

export function listFacts(analysis, notation) {
  if (!analysis.isResolved) return listInterceptFacts(analysis, notation);
  if (analysis.domain.intervals.length === 0)
    return [{ label: 'In this x range', text: 'Outside domain' }];
  const scope = analysis.shape === 'custom' ? ' (in the x range)' : '';
  return [
    ...listTrendFacts(analysis, notation),
    createAsymptoteFact(analysis, notation),
    ...listInterceptFacts(analysis, notation),
    ...SHAPE_FACTS[analysis.shape](analysis, notation),
    { label: `Domain${scope}`, expr: notation.formatSet(analysis.domain, 'x', analysis.period) },
    { label: `Range${scope}`, expr: notation.formatSet(analysis.range, 'y') },
  ];
}
