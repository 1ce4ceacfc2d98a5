/** Returns `values` with `value` removed if it is present, and appended otherwise. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
