export type SqlValue = string | number | null

export interface DatabaseConnection {
  /** Executes one statement. Each result row is an array of values in column order. */
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

export interface DatabaseDriver {
  openDatabase(name: string, encryptionKey: string): Promise<DatabaseConnection>
  /** Deletes a closed database. Does nothing if it does not exist. */
  deleteDatabase(name: string): Promise<void>
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}
