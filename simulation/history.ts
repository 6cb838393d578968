// The invariants need evidence that does not come from the sync code, so triggers in the
// simulation's own database copy every committed version of a row.

const TABLES = [
  'properties',
  'memberships',
  'offers',
  'handovers',
  'items',
  'documents',
  'service_records',
  'inspections',
  'inspection_entries',
  'inspection_photos',
  'inspection_snapshots',
]

export async function installHistory(pool) {
  await pool.query(`
    create unlogged table history (
      sequence bigserial, scope_id uuid, table_name text, operation text, record jsonb
    );
    create index on history (scope_id);
    create function record_history() returns trigger language plpgsql as $$
    declare
      record jsonb := case when tg_op = 'DELETE' then to_jsonb(old) else to_jsonb(new) end;
    begin
      insert into history (scope_id, table_name, operation, record) values (
        coalesce(record ->> 'property_id', record ->> 'sender_id', record ->> 'owner_id')::uuid,
        tg_table_name, tg_op, record || jsonb_build_object('is_deleted', tg_op = 'DELETE')
      );
      return null;
    end $$;
    ${TABLES.map(
      (table) => `create trigger record_history after insert or update or delete on ${table}
        for each row execute function record_history();`,
    ).join('\n')}`)
}

/** Every version of the rows in the users' properties and offers, oldest first. */
export async function loadHistory(pool, userIds) {
  const { rows } = await pool.query(
    `select table_name, operation, record from history
     where scope_id = any($1::uuid[] || array(
       select (record ->> 'id')::uuid from history
       where scope_id = any($1) and table_name = 'properties'
     ))
     order by sequence`,
    [userIds],
  )
  return rows
}
