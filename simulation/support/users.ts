import { createHash, randomUUID } from 'node:crypto'

/** A verified user with a session. SQL skips the password hash, which costs more than a seed. */
export async function insertUser(pool) {
  const id = randomUUID()
  const user = { id, email: `${id}@lintel.example`, token: randomUUID() }
  await pool.query('insert into scopes (id) values ($1)', [id])
  await pool.query(
    `insert into users (id, email, email_verified_at, display_name, default_currency, created_at, updated_at)
     values ($1, $2, now(), 'Robin Hale', 'GBP', now(), now())`,
    [id, user.email],
  )
  await pool.query(
    'insert into sessions (token_hash, user_id, created_at) values ($1, $2, now())',
    [createHash('sha256').update(user.token).digest('hex'), id],
  )
  return user
}
