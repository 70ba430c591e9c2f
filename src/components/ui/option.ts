export interface Option<Value> {
  value: Value;
  label: string;
}

/** Returns a choice for each record. Each value is the record's id. */
export function buildNamedOptions(records: { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
