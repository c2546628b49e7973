import { evaluateConstant } from '../../math/expression/approximateConstant.js';
import { ZERO, areEqual, containsNode } from '../../math/expression/nodes.js';
import { X } from '../../math/graph/analysis.js';
import {
  formatDecimal,
  formatExact,
  formatLinearCombination,
  formatValue,
  roundValue,
} from '../../typesetting/latex/formatValue.js';
import {
  formatSymbolName,
  formatTuple,
  getRelationSymbol,
} from '../../typesetting/latex/latexHelpers.js';

const MAX_LISTED_COUNT = 12;
const PLAIN_NUMBER_PATTERN = /^-?[\d.]+$/;
const ROUNDED_SUFFIX = ' \\secondary{\\text{(rounded)}}';

const isCallNode = ({ type }) => type === 'call';

export function formatList(items) {
  const isTooLong = items.length > MAX_LISTED_COUNT;
  return (isTooLong ? [...items.slice(0, MAX_LISTED_COUNT), '\\ldots'] : items).join(',\\quad ');
}

/** Writes the values of one function's analysis as LaTeX, with its variable and its angle unit. */
export class GraphNotation {
  constructor({ variable = X, isTrigonometric }, format) {
    this.format = format;
    this.isInDegrees = isTrigonometric && format.angleUnit === 'deg';
    this.input = formatSymbolName(variable.name);
    this.output = variable.name === 'y' ? 'f(y)' : 'y';
  }

  /** An exact form has its angles in radians, so beside degrees sin(π/9) is shown as 0.34. */
  getDisplayedValue(value) {
    const hasRadians =
      this.isInDegrees && typeof value !== 'number' && containsNode(value, isCallNode);
    return hasRadians ? evaluateConstant(value) : value;
  }

  isExact(value) {
    return formatExact(this.getDisplayedValue(value), this.format) !== null;
  }

  formatRelation(...values) {
    return getRelationSymbol(values.every((value) => this.isExact(value)));
  }

  formatY(y) {
    return y === 0 ? '0' : formatValue(this.getDisplayedValue(y), this.format);
  }

  appendUnit(latex) {
    return this.isInDegrees ? `${latex}\\degree ` : latex;
  }

  /** With a `period`, writes every repetition: π/2 + πk. */
  formatX(x, period) {
    const value = this.getDisplayedValue(x);
    const number = this.formatY(value);
    const latex = this.appendUnit(
      this.isInDegrees && value.type === 'sum' ? `(${number})` : number,
    );
    if (!period) return latex;

    const step = this.formatX(period);
    const needsBrackets = period.type === 'sum' || step.startsWith('-');
    const multiple = needsBrackets ? `(${step}) k` : `${step === '1' ? '' : step} k`;
    return number === '0' ? multiple : `${latex} + ${multiple}`;
  }

  formatXEquation(x, period, leftSide = this.input) {
    return `${leftSide} ${this.formatRelation(x, period ?? ZERO)} ${this.formatX(x, period)}`;
  }

  formatYEquation(y, leftSide = this.output) {
    return `${leftSide} ${this.formatRelation(y)} ${this.formatY(y)}`;
  }

  formatLine({ slope, intercept }) {
    if (areEqual(slope, ZERO)) return this.formatYEquation(intercept);
    const terms = [
      [slope, this.input],
      [intercept, ''],
    ];
    const relation = this.formatRelation(slope, intercept);
    return `${this.output} ${relation} ${formatLinearCombination(terms, this.format)}`;
  }

  isExactPoint({ x, y }) {
    return this.isExact(x) && this.isExact(y);
  }

  formatPoint(point, period) {
    const pair = formatTuple([this.formatX(point.x, period), this.formatY(point.y)]);
    return this.isExactPoint(point) ? pair : `\\approx ${pair}`;
  }

  /** The exact coordinates, then their decimals where those add something. */
  formatPointWithDecimals(point) {
    const coordinates = [point.x, point.y];
    const isPlain = (value) => PLAIN_NUMBER_PATTERN.test(this.formatY(value));
    if (!this.isExactPoint(point) || coordinates.every(isPlain)) return this.formatPoint(point);

    const { decimals } = this.format;
    const [x, y] = coordinates.map((value) =>
      isPlain(value) ? this.formatY(value) : formatDecimal(value, decimals),
    );
    const isEqual = coordinates.every(
      (value) => isPlain(value) || roundValue(value, decimals).isExact,
    );
    return `${this.formatPoint(point)} ${getRelationSymbol(isEqual)} (${this.appendUnit(x)}, ${y})`;
  }

  /** `axis` is 'x' or 'y'. */
  formatInterval({ from, to, includesFrom, includesTo }, axis, period) {
    const symbol = axis === 'x' ? this.input : this.output;
    if (from === null && to === null) return `\\text{all real } ${symbol}`;
    if (from === to) return axis === 'x' ? this.formatXEquation(from) : this.formatYEquation(from);

    const formatBound = (bound) =>
      axis === 'x' ? this.formatX(bound, period) : this.formatY(bound);
    if (to === null) return `${symbol} ${includesFrom ? '\\ge' : '>'} ${formatBound(from)}`;
    const upperPart = `${symbol} ${includesTo ? '\\le' : '<'} ${formatBound(to)}`;
    if (from === null) return upperPart;
    return `${formatBound(from)} ${includesFrom ? '\\le' : '<'} ${upperPart}`;
  }

  /** An inequality has no room for ≈, so a set with a rounded bound says so at its end. */
  formatSet({ intervals, excluded = [] }, axis, period) {
    const exclusions = excluded.map((value) =>
      axis === 'x'
        ? `${this.input} \\ne ${this.formatX(value, period)}`
        : `${this.output} \\ne ${this.formatY(value)}`,
    );
    const isImplied = ({ from, to }) => from === null && to === null && excluded.length > 0;
    const parts = intervals
      .filter((interval) => !isImplied(interval))
      .map((interval) => this.formatInterval(interval, axis, period));
    const bounds = intervals.flatMap(({ from, to }) => (from === to ? [] : [from, to]));
    const isRounded = [...bounds, ...excluded].some(
      (value) => value !== null && !this.isExact(value),
    );
    return formatList([...parts, ...exclusions]) + (isRounded ? ROUNDED_SUFFIX : '');
  }
}
