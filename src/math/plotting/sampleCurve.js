// Adaptive sampling. The x range is cut into cells a few points wide, and a cell is split further
// only where the curve bends. Lengths are in screen points.
import { narrowBoundary } from '../numerics/bisection.js';
import { countReversals, listRepetitions } from '../numerics/sampling.js';
import { clampValue, scaleViewport } from './viewport.js';

const CELL_WIDTH = 12;
const MAX_SPLIT_DEPTH = 4;
const TOLERANCE = 0.2;
/** Halving a smooth arc quarters its deviation from the chord, so such halves need no test. */
const MAX_CONVERGED_DEVIATION = 4 * TOLERANCE;
const MAX_PARENT_DEVIATION = 8 * MAX_CONVERGED_DEVIATION;
/** An uneven split keeps the samples from falling in step with a periodic function. */
const SPLIT_FRACTION = 0.46;
const MIN_JUMP_HEIGHT = 2;
/** If each half of an interval has this close to half of its rise, the curve is only steep. */
const MAX_SHARE_IMBALANCE = 0.1;
const BISECTION_STEP_COUNT = 48;
/** How far short of a breakpoint a branch stops, as a fraction of the magnitude of x. */
const BREAKPOINT_GAP = 1e-12;
/** A cell in which the curve turns this often is too dense to resolve, and is filled instead. */
const DENSE_REVERSAL_COUNT = 6;
/** So is a periodic curve whose period is narrower than this. */
const MIN_PERIOD_WIDTH = 5;
const FILL_STROKE_SPACING = 2;
const AREA_CLAMP_FACTOR = 0.99;

class CurveSampler {
  polylines = [];
  /** The sample at the end of the last polyline. */
  lastSample = null;

  constructor(evaluate, { xMin, xMax, yMin, yMax }, { width, height }) {
    this.evaluate = evaluate;
    this.yMin = yMin;
    this.yMax = yMax;
    this.xPerPoint = (xMax - xMin) / width;
    this.yPerPoint = (yMax - yMin) / height;
  }

  /** `followsChord` is set once the curve is known to be straight from the previous sample. */
  createSample(x) {
    let y = this.evaluate(x);
    if (y < this.yMin) y = this.yMin;
    if (y > this.yMax) y = this.yMax;
    return { x, y, followsChord: false };
  }

  addSegment(start, end) {
    const isOutOfRange = start.y === end.y && (end.y === this.yMin || end.y === this.yMax);
    if (isOutOfRange) return;
    if (start !== this.lastSample) this.polylines.push([start.x, start.y]);
    this.polylines[this.polylines.length - 1].push(end.x, end.y);
    this.lastSample = end;
  }

  /** Appends the samples after `start`, up to and including `end`. */
  splitInterval(start, end, depth, parentDeviation, samples) {
    const middle = this.createSample(start.x + SPLIT_FRACTION * (end.x - start.x));
    const chordY = start.y + SPLIT_FRACTION * (end.y - start.y);
    const deviation = Math.abs(middle.y - chordY) / this.yPerPoint;
    if (deviation <= TOLERANCE) {
      end.followsChord = true;
      samples.push(end);
      return;
    }
    // The parent must agree, because one sample of a fast wave can lie near the chord by chance.
    const isConverged =
      deviation <= MAX_CONVERGED_DEVIATION && parentDeviation <= MAX_PARENT_DEVIATION;
    const isUndefined = Number.isNaN(middle.y) && Number.isNaN(start.y) && Number.isNaN(end.y);
    if (isConverged || isUndefined || depth === MAX_SPLIT_DEPTH) {
      middle.followsChord = isConverged;
      end.followsChord = isConverged;
      samples.push(middle, end);
      return;
    }
    this.splitInterval(start, middle, depth + 1, deviation, samples);
    this.splitInterval(middle, end, depth + 1, deviation, samples);
  }

  findDomainEdge(inside, outside) {
    const isDefined = (x) => !Number.isNaN(this.evaluate(x));
    return this.createSample(narrowBoundary(isDefined, inside.x, outside.x).inside);
  }

  /** Follows the steeper half. Its rise vanishes on a continuous curve, and remains at a jump. */
  findJump(start, end) {
    for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
      if (Math.abs(end.y - start.y) < MIN_JUMP_HEIGHT * this.yPerPoint) return null;
      const middle = this.createSample((start.x + end.x) / 2);
      if (Number.isNaN(middle.y)) {
        return [this.findDomainEdge(start, middle), this.findDomainEdge(end, middle)];
      }
      const firstShare = (middle.y - start.y) / (end.y - start.y);
      if (Math.abs(firstShare - 0.5) < MAX_SHARE_IMBALANCE) return null;
      if (firstShare > 0.5) end = middle;
      else start = middle;
    }
    return [start, end];
  }

  /** Joins two samples between which the curve may leave its domain or jump. */
  joinSamples(start, end) {
    if (Number.isNaN(start.y)) {
      if (!Number.isNaN(end.y)) this.addSegment(this.findDomainEdge(end, start), end);
    } else if (Number.isNaN(end.y)) {
      this.addSegment(start, this.findDomainEdge(start, end));
    } else {
      const jump = this.findJump(start, end);
      if (jump) this.addSegment(start, jump[0]);
      this.addSegment(jump ? jump[1] : start, end);
    }
  }

  /** Fills a rectangle with vertical strokes, which join no two branches of the curve. */
  addBand(from, to, min, max) {
    const [bottom, top] = [min, max].map((y) => clampValue(y, this.yMin, this.yMax));
    const strokeCount = Math.ceil((to - from) / (FILL_STROKE_SPACING * this.xPerPoint));
    for (let index = 0; index < strokeCount; index += 1) {
      const x = from + ((index + 0.5) / strokeCount) * (to - from);
      this.addSegment({ x, y: bottom }, { x, y: top });
    }
  }

  addCell(start, end) {
    const samples = [start];
    this.splitInterval(start, end, 1, Infinity, samples);
    if (
      samples.length > 2 * DENSE_REVERSAL_COUNT &&
      countReversals(samples) >= DENSE_REVERSAL_COUNT
    ) {
      const values = samples.map(({ y }) => y).filter(Number.isFinite);
      this.addBand(start.x, end.x, Math.min(...values), Math.max(...values));
      return;
    }
    for (let index = 1; index < samples.length; index += 1) {
      const sample = samples[index];
      if (sample.followsChord) this.addSegment(samples[index - 1], sample);
      else this.joinSamples(samples[index - 1], sample);
    }
  }

  addBranch(from, to) {
    const cellCount = Math.ceil((to - from) / (CELL_WIDTH * this.xPerPoint));
    let start = this.createSample(from);
    for (let index = 1; index <= cellCount; index += 1) {
      const end = this.createSample(from + ((to - from) * index) / cellCount);
      this.addCell(start, end);
      start = end;
    }
  }
}

/**
 * Returns the part of a curve inside `viewport` as polylines, each a flat list `[x0, y0, x1, …]`
 * in plot coordinates. A polyline ends at a pole, a jump, the edge of the domain, and at each x in
 * `breakpoints`. A periodic curve can give its `cycle`, `{ period, min, max, poles }`, which keeps
 * it correct when many periods fall between two samples.
 */
export function sampleCurve({ evaluate, breakpoints = [], cycle }, viewport, size) {
  const { xMin, xMax } = viewport;
  const sampler = new CurveSampler(evaluate, viewport, size);
  if (cycle && cycle.period < MIN_PERIOD_WIDTH * sampler.xPerPoint) {
    sampler.addBand(xMin, xMax, cycle.min, cycle.max);
    return sampler.polylines;
  }

  const periodicPoles = (cycle?.poles ?? []).flatMap((pole) =>
    listRepetitions(pole, cycle.period, xMin, xMax).map(({ x }) => x),
  );
  const branchEnds = [...breakpoints, ...periodicPoles]
    .filter((x) => x > xMin && x < xMax)
    .sort((left, right) => left - right);

  let from = xMin;
  for (const branchEnd of branchEnds) {
    const gap = BREAKPOINT_GAP * Math.max(Math.abs(branchEnd), sampler.xPerPoint);
    sampler.addBranch(from, branchEnd - gap);
    from = branchEnd + gap;
  }
  sampler.addBranch(from, xMax);
  return sampler.polylines;
}

/** Returns the outlines of the region between a curve and the x-axis, from `from` to `to`. */
export function sampleArea({ evaluate, from, to }, viewport, size) {
  // The sampler drops what lies past the y range, but the area under that part is still visible.
  const { yMin, yMax } = scaleViewport(viewport, AREA_CLAMP_FACTOR);
  const sampler = new CurveSampler((x) => clampValue(evaluate(x), yMin, yMax), viewport, size);
  sampler.addBranch(
    Math.max(Math.min(from, to), viewport.xMin),
    Math.min(Math.max(from, to), viewport.xMax),
  );
  const baseline = clampValue(0, yMin, yMax);
  return sampler.polylines.map((polyline) =>
    [polyline[0], baseline].concat(polyline, [polyline[polyline.length - 2], baseline]),
  );
}
