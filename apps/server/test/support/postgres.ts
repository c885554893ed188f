import pg from 'pg';

/** When set, the suite runs on databases of its own on that server. */
export const { TEST_DATABASE_URL } = process.env;

export async function onPostgres(statement: string, url = TEST_DATABASE_URL) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}
