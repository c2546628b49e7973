// Arranges finished boxes into fractions, radicals, scripts and matrices.
import { AXIS_HEIGHT, RULE_THICKNESS, centerBox, createGroupBox, createTextBox } from './boxes.js';
import {
  createDelimiterBox,
  createHatBox,
  createRadicalSignBox,
  createRuleBox,
} from './outlines.js';

const DIGIT_HEIGHT = 0.66;

export function arrangeFraction(numerator, denominator, style) {
  const { size } = style;
  const gap = 0.16 * size;
  const barWidth = Math.max(numerator.width, denominator.width) + 0.2 * size;
  const width = barWidth + 0.14 * size;
  const bar = createRuleBox(barWidth, RULE_THICKNESS * size, style);
  const barY = bar.height / 2 - AXIS_HEIGHT * size;
  return createGroupBox(width, [
    centerBox(numerator, width, barY - bar.height - gap - Math.max(numerator.depth, 0.05 * size)),
    centerBox(bar, width, barY),
    centerBox(denominator, width, barY + gap + Math.max(denominator.height, DIGIT_HEIGHT * size)),
  ]);
}

export function arrangeRadical(radicand, index, style) {
  const { size } = style;
  const padding = 0.06 * size;
  const extent = {
    height: Math.max(radicand.height, DIGIT_HEIGHT * size) + 0.19 * size,
    depth: radicand.depth + 0.06 * size,
  };
  const sign = createRadicalSignBox(extent, radicand.width + 2 * padding, style);
  const signX = index ? Math.max(0, index.width - 0.33 * size) : 0;
  const radicandX = signX + sign.width + padding;
  return createGroupBox(radicandX + radicand.width + 2 * padding, [
    ...(index ? [{ box: index, x: 0, y: sign.hookY - 0.08 * size }] : []),
    { box: sign, x: signX, y: 0 },
    { box: radicand, x: radicandX, y: 0 },
  ]);
}

/** `subscriptInset` moves the subscript left, under the slant of an integral sign. */
export function arrangeScripts(base, { superscript, subscript }, { size }, subscriptInset = 0) {
  const children = [{ box: base, x: 0, y: 0 }];
  if (superscript) {
    const rise = Math.max(0.4 * size, base.height - 0.36 * size, superscript.depth + 0.22 * size);
    children.push({ box: superscript, x: base.width + 0.03 * size, y: -rise });
  }
  if (subscript) {
    const drop = Math.max((superscript ? 0.3 : 0.2) * size, base.depth - 0.05 * size);
    children.push({ box: subscript, x: base.width - subscriptInset * size, y: drop });
  }
  const width = Math.max(...children.map(({ box, x }) => x + box.width)) + 0.03 * size;
  return createGroupBox(width, children);
}

/** Centers the limits of a sum or a limit above and below it. */
export function arrangeLimits(base, { superscript, subscript }, { size }) {
  const gap = 0.16 * size;
  const width = Math.max(base.width, superscript?.width ?? 0, subscript?.width ?? 0);
  const children = [centerBox(base, width, 0)];
  if (superscript)
    children.push(centerBox(superscript, width, -base.height - gap - superscript.depth));
  if (subscript) children.push(centerBox(subscript, width, base.depth + gap + subscript.height));
  return createGroupBox(width, children);
}

export function arrangeAccent(name, body, style) {
  const accentWidth = body.width * 0.8;
  const accent =
    name === 'bar'
      ? createRuleBox(accentWidth, RULE_THICKNESS * style.size, style)
      : createHatBox(accentWidth, style);
  return createGroupBox(body.width, [
    { box: body, x: 0, y: 0 },
    { box: accent, x: body.width - accentWidth, y: -body.height - 0.09 * style.size },
  ]);
}

/** `rows` holds the cell boxes. A vertical bar is drawn before column `dividerIndex`, if any. */
export function arrangeMatrix(rows, dividerIndex, style) {
  const { size } = style;
  const columnGap = 0.7 * size;
  const hasStackedCell = rows.some((row) => row.some((cell) => cell.depth > 0.4 * size));
  const rowGap = (hasStackedCell ? 0.55 : 0.3) * size;
  const padding = 0.1 * size;

  let columnX = padding;
  const columns = rows[0].map((_, columnIndex) => {
    const column = { x: columnX, width: Math.max(...rows.map((row) => row[columnIndex].width)) };
    columnX += column.width + columnGap;
    return column;
  });

  let rowTop = 0;
  const cells = rows.flatMap((row) => {
    const y = rowTop + Math.max(0.75 * size, ...row.map((cell) => cell.height));
    rowTop = y + Math.max(0.15 * size, ...row.map((cell) => cell.depth)) + rowGap;
    return row.map((box, index) => {
      const column = columns[index];
      return { box, x: column.x + (column.width - box.width) / 2, y };
    });
  });

  const totalHeight = rowTop - rowGap;
  if (dividerIndex > 0) {
    const divider = createRuleBox(RULE_THICKNESS * size, totalHeight, style);
    cells.push({ box: divider, x: columns[dividerIndex].x - columnGap / 2, y: totalHeight });
  }
  const rise = totalHeight / 2 + AXIS_HEIGHT * size;
  const children = cells.map(({ box, x, y }) => ({ box, x, y: y - rise }));
  return {
    width: columnX - columnGap + padding,
    height: rise,
    depth: totalHeight - rise,
    children,
  };
}

/** Returns the font's own bracket where it covers `content`, or else a stretched outline. */
export function fitDelimiter(delimiter, content, style) {
  const { size } = style;
  const isShort = content.height <= 0.95 * size && content.depth <= 0.33 * size;
  if (isShort && '()[]|'.includes(delimiter)) return createTextBox(delimiter, 'math', style);
  const height = Math.max(content.height, DIGIT_HEIGHT * size) + 0.08 * size;
  const depth = Math.max(content.depth, 0.1 * size) + 0.08 * size;
  return createDelimiterBox(delimiter, { height, depth }, style);
}
