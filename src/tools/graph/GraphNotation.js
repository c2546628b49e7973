import { evaluateConstant } from '../../math/expression/approximateConstant.js';
import { containsNode } from '../../math/expression/nodes.js';
import { X } from '../../math/graph/analysis.js';
import {
  formatDecimal,
  formatExact,
  formatValue,
  roundValue,
} from '../../typesetting/latex/formatValue.js';
import { formatSymbolName } from '../../typesetting/latex/latexHelpers.js';

const MAX_LISTED_COUNT = 12;
const PLAIN_NUMBER_PATTERN = /^-?[\d.]+$/;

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

  isExact(value) {
    return formatExact(value, this.format) !== null;
  }

  /** 19.47° reads better than (180 arcsin(1/3) / π)°. */
  simplifyX(x) {
    const isAwkward =
      this.isInDegrees && this.isExact(x) && containsNode(x, ({ type }) => type === 'call');
    return isAwkward ? evaluateConstant(x) : x;
  }

  formatY(y) {
    return Number.isSafeInteger(y) ? String(y) : formatValue(y, this.format);
  }

  appendUnit(latex) {
    return this.isInDegrees ? `${latex}\\degree ` : latex;
  }

  /** With a `period`, writes every repetition: π/2 + πk. */
  formatX(x, period) {
    const value = this.simplifyX(x);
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
    const isExact = this.isExact(this.simplifyX(x)) && (!period || this.isExact(period));
    return `${leftSide} ${isExact ? '=' : '\\approx'} ${this.formatX(x, period)}`;
  }

  formatYEquation(y) {
    return `${this.output} ${this.isExact(y) ? '=' : '\\approx'} ${this.formatY(y)}`;
  }

  isExactPoint({ x, y }) {
    return this.isExact(this.simplifyX(x)) && this.isExact(y);
  }

  formatPoint(point, period) {
    const pair = `(${this.formatX(point.x, period)}, ${this.formatY(point.y)})`;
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
    return `${this.formatPoint(point)} ${isEqual ? '=' : '\\approx'} (${this.appendUnit(x)}, ${y})`;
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

  formatSet({ intervals, excluded }, axis, period) {
    const exclusions = excluded.map((value) =>
      axis === 'x'
        ? `${this.input} \\ne ${this.formatX(value, period)}`
        : `${this.output} \\ne ${this.formatY(value)}`,
    );
    const isImplied = ({ from, to }) => from === null && to === null && excluded.length > 0;
    const parts = intervals
      .filter((interval) => !isImplied(interval))
      .map((interval) => this.formatInterval(interval, axis));
    return formatList([...parts, ...exclusions]);
  }
}
