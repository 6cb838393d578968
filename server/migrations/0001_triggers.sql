INSERT INTO database_epoch DEFAULT VALUES;

-- Gives every row that a statement changed the next version of its scope. The update locks the
-- scope's counter until commit, so version order is commit order.
-- TG_ARGV[0] is the name of the column that holds the scope id.
CREATE FUNCTION record_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH changed AS MATERIALIZED (
    SELECT id, (to_jsonb(changed_rows) ->> TG_ARGV[0])::uuid AS scope_id FROM changed_rows
  ), counters AS (
    UPDATE scopes SET version = version + counts.row_count
    FROM (SELECT scope_id, count(*) AS row_count FROM changed GROUP BY scope_id) AS counts
    WHERE scopes.id = counts.scope_id
    RETURNING scopes.id, scopes.version - counts.row_count AS base_version
  )
  INSERT INTO changes (scope_id, table_name, record_id, version)
  SELECT counters.id, TG_TABLE_NAME, changed.id,
    counters.base_version + row_number() OVER (PARTITION BY counters.id)
  FROM changed JOIN counters ON counters.id = changed.scope_id
  ON CONFLICT (record_id, table_name, scope_id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;

-- Makes a table part of the pull. Cascades and bulk statements are recorded like any other write.
CREATE PROCEDURE track_changes(table_name text, scope_column text) LANGUAGE plpgsql AS $$
DECLARE
  event text;
BEGIN
  FOREACH event IN ARRAY ARRAY['insert', 'update', 'delete'] LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION record_changes(%L)',
      'record_' || event, event, table_name,
      CASE event WHEN 'delete' THEN 'OLD' ELSE 'NEW' END, scope_column
    );
  END LOOP;
END $$;

CALL track_changes('users', 'id');
CALL track_changes('properties', 'id');
CALL track_changes('memberships', 'property_id');
CALL track_changes('categories', 'user_id');
CALL track_changes('brands', 'user_id');
CALL track_changes('property_groups', 'user_id');
CALL track_changes('property_preferences', 'user_id');
CALL track_changes('items', 'property_id');
CALL track_changes('documents', 'property_id');
CALL track_changes('document_links', 'property_id');
CALL track_changes('offers', 'recipient_id');
CALL track_changes('handovers', 'property_id');
CALL track_changes('service_schedules', 'property_id');
CALL track_changes('service_records', 'property_id');
CALL track_changes('service_attachments', 'property_id');
