// `kind` decides a symbol's spacing and line breaks. `command` is its LaTeX name, if it has one.
const SYMBOLS = [
  { text: '+', kind: 'binary', speech: 'plus' },
  { text: '−', kind: 'binary', speech: 'minus' },
  { text: '±', kind: 'binary', speech: 'plus or minus', command: 'pm' },
  { text: '·', kind: 'times', speech: 'times', command: 'cdot' },
  { text: '×', kind: 'times', speech: 'times', command: 'times' },
  { text: '·', kind: 'times', speech: 'dot', command: 'dotproduct' },
  { text: '×', kind: 'times', speech: 'cross', command: 'crossproduct' },
  { text: '÷', kind: 'times', speech: 'divided by', command: 'div' },
  { text: '=', kind: 'relation', speech: 'equals' },
  { text: '<', kind: 'relation', speech: 'is less than' },
  { text: '>', kind: 'relation', speech: 'is greater than' },
  { text: '≈', kind: 'relation', speech: 'is approximately', command: 'approx' },
  { text: '≠', kind: 'relation', speech: 'is not equal to', command: 'ne' },
  { text: '≤', kind: 'relation', speech: 'is at most', command: 'le' },
  { text: '≥', kind: 'relation', speech: 'is at least', command: 'ge' },
  { text: '→', kind: 'relation', speech: 'goes to', command: 'to' },
  { text: '←', kind: 'relation', speech: 'becomes', command: 'leftarrow' },
  { text: '↔', kind: 'relation', speech: 'swaps with', command: 'leftrightarrow' },
  { text: ',', kind: 'punctuation', speech: ',' },
  { text: ';', kind: 'punctuation', speech: ';' },
  { text: ':', kind: 'punctuation', speech: ':' },
  { text: 'π', kind: 'variable', speech: 'pi', command: 'pi' },
  { text: 'θ', kind: 'variable', speech: 'theta', command: 'theta' },
  { text: 'λ', kind: 'variable', speech: 'lambda', command: 'lambda' },
  { text: 'σ', kind: 'variable', speech: 'sigma', command: 'sigma' },
  { text: 'Δ', kind: 'ordinary', speech: 'delta', command: 'Delta' },
  { text: 'Σ', kind: 'ordinary', speech: 'the sum of', command: 'Sigma' },
  { text: '∞', kind: 'ordinary', speech: 'infinity', command: 'infty' },
  { text: '…', kind: 'ordinary', speech: 'and so on', command: 'ldots' },
  { text: '/', kind: 'ordinary', speech: 'over' },
  { text: '°', kind: 'ordinary', speech: 'degrees', command: 'degree' },
  { text: '%', kind: 'ordinary', speech: 'percent', command: '%' },
  { text: '′', kind: 'ordinary', speech: 'prime' },
];

const ASCII_TOKENS = { '−': '-', '′': "'" };

/** Maps a LaTeX token such as `+` or `\pm` to its symbol node. */
export const SYMBOLS_BY_TOKEN = new Map(
  SYMBOLS.map(({ command, ...symbol }) => [
    command ? `\\${command}` : (ASCII_TOKENS[symbol.text] ?? symbol.text),
    { type: 'symbol', ...symbol },
  ]),
);
