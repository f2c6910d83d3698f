import type { Database } from 'sql.js';

import type { Sql, SqlValue } from '../../src/services/storage';

export function sqlOn(sqlite: Database): Sql {
  return {
    exec: async (statements) => void sqlite.run(statements),
    run: async (statement, parameters = []) => void sqlite.run(statement, parameters),
    async all<Row>(query: string, parameters: SqlValue[] = []) {
      const statement = sqlite.prepare(query, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
