const CLAUSE_SEPARATOR_PATTERN = /[,;:!(/·–—]|\.(?!\d)| - /
const FREE_CLAUSE_PATTERNS = [
  /^free( admission| entry| event| of charge| to attend)?$/,
  /^free (and open |& open )?(to|for) (all|everyone|the public)$/,
  /^free with (registration|rsvp)$/,
  /^(admission|entry) (is )?free$/,
  /^no (cover|cover charge|charge|cost|fee)$/,
  /^\$?0(\.00)?$/,
]
/** An amount, or a group to which the free admission is limited. */
const CONDITION_PATTERN = /\$ ?[1-9]|member|resident|student|senior|under|kids|child/
const OPTIONAL_PAYMENT_PATTERN = /donation|suggested/

/** True if `priceText` says that everyone gets in free: not "$25, under 12 free" or "Free for members". */
export function isFreePrice(priceText: string | null): boolean {
  if (priceText === null) return false
  const [firstClause = '', ...otherClauses] = priceText
    .toLowerCase()
    .split(CLAUSE_SEPARATOR_PATTERN)
  const startsAsFree = FREE_CLAUSE_PATTERNS.some((pattern) => pattern.test(firstClause.trim()))
  return startsAsFree && !otherClauses.some(isCondition)
}

function isCondition(clause: string): boolean {
  return CONDITION_PATTERN.test(clause) && !OPTIONAL_PAYMENT_PATTERN.test(clause)
}
