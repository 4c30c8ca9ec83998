// Changes to a list of records, by id.

// Each record replaces the one with its id, or joins the end.
export const withRecords = (list, records) => [
  ...new Map([...list, ...records].map((each) => [each.id, each])).values(),
];

export const withoutRecord = (list, id) => list.filter((each) => each.id !== id);

export function withChanges(list, ids, changes) {
  const wanted = new Set(ids);
  return list.map((each) => (wanted.has(each.id) ? { ...each, ...changes } : each));
}
