import { escapeIdentifier, type Pool } from 'pg';

/** Returns every row of every table as one line: the table's name, then the row as JSON. */
export async function dumpTables(pool: Pool): Promise<string> {
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const lines: string[] = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`SELECT * FROM ${escapeIdentifier(tablename)}`);
    lines.push(...rows.map(row => `${tablename} ${JSON.stringify(row)}`));
  }
  return lines.sort().join('\n');
}
