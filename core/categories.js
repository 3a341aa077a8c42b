/** The fixed category set, in default aisle order. */
export const CATEGORIES = [
  'produce',
  'dairy_eggs',
  'meat_fish',
  'bakery',
  'dry_goods',
  'frozen',
  'drinks',
  'snacks',
  'cleaning',
  'personal_care',
  'baby',
  'other',
];

/** Returns `value` when it is in the fixed set, and null otherwise. */
export function parseCategory(value) {
  return CATEGORIES.includes(value) ? value : null;
}

/** Returns `value` when it is in the fixed set, and `other` otherwise. */
export function coerceCategory(value) {
  return parseCategory(value) ?? 'other';
}
