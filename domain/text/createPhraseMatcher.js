import { tokenize } from "./tokenize.js";

/**
 * `endIndex` is exclusive.
 * @typedef {{concepts: string[], startIndex: number, endIndex: number}} PhraseMatch
 */

function createNode() {
  return { concepts: [], children: new Map() };
}

function buildTrie(vocabulary) {
  const root = createNode();
  for (const [concept, phraseList] of Object.entries(vocabulary)) {
    for (const phrase of phraseList.split(",")) {
      let node = root;
      for (const token of tokenize(phrase.replace(/\s+/g, " "))) {
        if (!node.children.has(token)) {
          node.children.set(token, createNode());
        }
        node = node.children.get(token);
      }
      node.concepts.push(concept);
    }
  }
  return root;
}

/** @returns {PhraseMatch[]} The phrases that start at `startIndex`, shortest first. */
function findMatchesAt(root, tokens, startIndex) {
  const matches = [];
  let node = root.children.get(tokens[startIndex]);
  for (let endIndex = startIndex + 1; node; endIndex += 1) {
    if (node.concepts.length > 0) {
      matches.push({ concepts: node.concepts, startIndex, endIndex });
    }
    node = node.children.get(tokens[endIndex]);
  }
  return matches;
}

/**
 * The longest phrase wins, so "smoke alarm" is never also read as "smoke".
 * @param {Record<string, string>} vocabulary Comma-separated phrases by concept.
 * @returns {(tokens: string[]) => PhraseMatch[]} Finds the phrases in text order, in linear time.
 */
export function createPhraseMatcher(vocabulary) {
  const root = buildTrie(vocabulary);

  return function matchPhrases(tokens) {
    const matches = [];
    let index = 0;
    while (index < tokens.length) {
      const match = findMatchesAt(root, tokens, index).pop();
      if (match) {
        matches.push(match);
      }
      index = match ? match.endIndex : index + 1;
    }
    return matches;
  };
}

/** Like createPhraseMatcher, but "came loose" also matches "loose". */
export function createOverlappingPhraseMatcher(vocabulary) {
  const root = buildTrie(vocabulary);

  return function matchOverlappingPhrases(tokens) {
    return tokens.flatMap((_, index) => findMatchesAt(root, tokens, index));
  };
}
