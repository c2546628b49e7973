/**
 * Text that is not an expression. `details.text` is the offending part as typed, and
 * `details.isUnfinished` is true if more typing could complete it.
 */
export class ParseError extends Error {
  constructor(code, details = {}) {
    super(`Cannot parse expression: ${code} ${JSON.stringify(details)}`);
    this.name = 'ParseError';
    this.code = code;
    this.details = details;
  }
}
