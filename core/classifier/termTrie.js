import { splitTerms } from './words.js';

/**
 * A node is `{ senses, children }`. `senses` lists the `{ category, role }` meanings of the term
 * that ends at the node, and `children` maps the next word of a longer term to its node.
 * Both are null until needed, since most nodes are leaves.
 */
function createNode() {
  return { senses: null, children: null };
}

function insertTerm(startNode, term) {
  let node = startNode;
  for (const word of term.split(' ')) {
    node.children ??= new Map();
    let child = node.children.get(word);
    if (!child) {
      child = createNode();
      node.children.set(word, child);
    }
    node = child;
  }
  return node;
}

function insertList(startNode, list, senses) {
  for (const term of splitTerms(list)) {
    const node = insertTerm(startNode, term);
    node.senses = node.senses ? node.senses.concat(senses) : senses;
  }
}

/** Builds a trie, keyed by word, of the terms in `sections` (see lexicon/index.js). */
export function buildTermTrie(sections) {
  const root = createNode();
  for (const { category, compounds = {}, ...listsByRole } of sections) {
    for (const [role, list] of Object.entries(listsByRole)) {
      insertList(root, list, [{ category, role }]);
    }
    for (const [firstWords, list] of Object.entries(compounds)) {
      for (const firstWord of splitTerms(firstWords)) {
        insertList(insertTerm(root, firstWord), list, [{ category, role: 'heads' }]);
      }
    }
  }
  return root;
}
