/** Upper estimates of a character's width in Helvetica, Arial and Roboto, in em. */
function estimateCharacterWidth(character) {
  if (/[ijltf.,:;!' ]/.test(character)) return 0.3;
  if (/[a-ln-vx-z0-9()/-]/.test(character)) return 0.57;
  if (/[mwMW@%жмфшщыюЖМФШЩЫЮ]/.test(character) || character > '\u2000') return 1.02;
  return character === character.toLowerCase() ? 0.65 : 0.76;
}

function estimateWidth(text) {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/**
 * Splits `text` into at least as many lines as a browser needs at `width` pixels. The lines keep
 * their spaces and line breaks, so that joining them gives `text` back.
 */
export function splitIntoLines(text, width, fontSize) {
  const maxWidth = width / fontSize;
  const words = text.match(/\n|[^\s]+[^\S\n]*|[^\S\n]+/g) ?? [];
  const tokens = words.flatMap((word) => (estimateWidth(word) > maxWidth ? [...word] : [word]));

  const lines = [''];
  let lineWidth = 0;
  for (const token of tokens) {
    const tokenWidth = token === '\n' ? 0 : estimateWidth(token);
    if (lines.at(-1).endsWith('\n') || lineWidth + tokenWidth > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += token;
    lineWidth += tokenWidth;
  }
  return lines;
}

export function countLines(text, width, fontSize) {
  return splitIntoLines(text, width, fontSize).length;
}
