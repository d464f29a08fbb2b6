/**
 * Decoding of the recognition model's output, which is trained with connectionist temporal
 * classification (CTC): one probability per character for each 8 px frame, where a character
 * repeated in consecutive frames counts once and a blank separates true repeats.
 *
 * @typedef {{ characters: string[], classIndexes: number[][] }} Alphabet index 0 is the blank
 */

const BEAM_WIDTH = 16;
/** Paths this much less probable than the best cannot change a decision. */
const MIN_RELATIVE_PROBABILITY = 2e-4;

const BLANK = '';
const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

/** Each character of an alphabet, with the model classes that count towards it. */
const TEXT_CLASSES = {
  ...Object.fromEntries(PRINTABLE_ASCII.map((character) => [character, character])),
  '-': '-—－一−–',
  '(': '(（',
  ')': ')）',
  '[': '[【',
  ']': ']】',
  ',': ',，',
  ':': ':：',
  Δ: 'Δ△',
};

const NUMBER_CLASSES = {
  ...Object.fromEntries([...'23456789'].map((digit) => [digit, digit])),
  0: '0Oo',
  1: '1lI',
  '.': '.·:',
  ',': ',，',
  '-': TEXT_CLASSES['-'],
  '+': '+',
  F: 'Ff',
  A: 'Aa',
};

/** `dictionaryText` has one model class per line, after the blank and before the space. */
export function createAlphabets(dictionaryText) {
  const classes = [BLANK, ...dictionaryText.replace(/\n$/, '').split(/\r?\n/), ' '];
  const createAlphabet = (classesByCharacter, blankClasses) => ({
    characters: [BLANK, ...Object.keys(classesByCharacter)],
    classIndexes: [blankClasses, ...Object.values(classesByCharacter)].map((members) =>
      [...members].map((member) => classes.indexOf(member)).filter((index) => index >= 0),
    ),
  });
  return {
    text: createAlphabet(TEXT_CLASSES, [BLANK]),
    number: createAlphabet(NUMBER_CLASSES, [BLANK, ' ']),
  };
}

/** Restricts one frame of class probabilities to `alphabet`, and normalises it. */
export function projectFrame(classProbabilities, { classIndexes }) {
  const frame = new Float32Array(classIndexes.length);
  // A frame with no character of the alphabet becomes a blank.
  frame[0] = Number.EPSILON;
  let total = 0;
  classIndexes.forEach((members, index) => {
    for (const classIndex of members) frame[index] += classProbabilities[classIndex];
    total += frame[index];
  });
  return frame.map((probability) => probability / total);
}

/** Returns the text of the most probable path through `frames`. */
export function decodeGreedily(frames, { characters }) {
  let text = '';
  let previousIndex = 0;
  for (const frame of frames) {
    const index = frame.indexOf(Math.max(...frame));
    if (index !== previousIndex) text += characters[index];
    previousIndex = index;
  }
  return text;
}

/**
 * Prefix beam search: the most probable texts, each summed over all of its paths.
 *
 * @returns {{ text: string, probability: number }[]} most probable first
 */
export function decodeAlternatives(frames, { characters }) {
  // A beam is a text and the character of its last frame, which a repeat would merge into.
  let beams = [{ text: '', lastIndex: 0, probability: 1 }];
  for (const frame of frames) {
    const minProbability = MIN_RELATIVE_PROBABILITY * beams[0].probability;
    const extensions = [];
    frame.forEach((characterProbability, index) => {
      for (const { text, lastIndex, probability } of beams) {
        if (probability * characterProbability < minProbability) break;
        extensions.push({
          text: index === lastIndex ? text : text + characters[index],
          lastIndex: index,
          probability: probability * characterProbability,
        });
      }
    });
    beams = sumProbabilities(extensions, ({ text, lastIndex }) => `${text} ${lastIndex}`).slice(
      0,
      BEAM_WIDTH,
    );
  }
  const results = beams.map(({ text, probability }) => ({ text, probability }));
  return sumProbabilities(results, ({ text }) => text);
}

/** Merges the `items` that share a key into the first of them. Returns the most probable first. */
export function sumProbabilities(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (itemsByKey.has(key)) itemsByKey.get(key).probability += item.probability;
    else itemsByKey.set(key, { ...item });
  }
  return [...itemsByKey.values()].sort((first, second) => second.probability - first.probability);
}
