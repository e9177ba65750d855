import type { Connection } from './handle';

/** Runs a select for each list of values inside PostgreSQL, by joining it to a table made of the lists. */
export async function selectEach<Row>(
  connection: Connection,
  text: string,
  valueLists: unknown[][],
): Promise<Row[][]> {
  const [first, second] = valueLists;
  if (!first) return [];
  if (!second) return [(await connection.query<Row>(text, first, true)).rows];

  const arrays = first.map(
    (value, at) => `$${at + 1}::${typeof value === 'number' ? 'bigint' : 'text'}[]`,
  );
  const names = first.map((_, at) => `value_${at + 1}`);
  // The offset stops the planner from merging the two, which can trade the select's index for a scan.
  const joined = `select given.place, found.*
    from unnest(${arrays.join()}) with ordinality as given (${names.join()}, place),
    lateral (${text.replace(/\$(\d+)/g, 'given.value_$1')} offset 0) as found`;
  const columns = first.map((_, at) => valueLists.map((values) => values[at]));
  const { rows } = await connection.query<Row & { place: number }>(joined, columns, true);

  const found = valueLists.map((): Row[] => []);
  for (const { place, ...row } of rows) found[place - 1]?.push(row as Row);
  return found;
}
