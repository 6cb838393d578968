INSERT INTO database_epoch DEFAULT VALUES;

-- Gives every row that a statement changed the next version of its scope. The update locks the
-- scope's counter until commit, so version order is commit order.
-- TG_ARGV[0] is the name of the column that holds the scope id.
CREATE FUNCTION record_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH changed AS MATERIALIZED (
    -- A row appears twice when one delete clears two of its foreign keys.
    SELECT DISTINCT id, (to_jsonb(changed_rows) ->> TG_ARGV[0])::uuid AS scope_id FROM changed_rows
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
CALL track_changes('inspections', 'property_id');
CALL track_changes('inspection_rooms', 'property_id');
CALL track_changes('inspection_entries', 'property_id');
CALL track_changes('inspection_checks', 'property_id');
CALL track_changes('inspection_photos', 'property_id');
CALL track_changes('inspection_snapshots', 'property_id');
CALL track_changes('report_templates', 'user_id');
CALL track_changes('review_links', 'property_id');
CALL track_changes('review_comments', 'property_id');

-- A snapshot is never updated, and is deleted only by the cascade from its inspection.
CREATE FUNCTION protect_snapshot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM inspections WHERE id = OLD.inspection_id) THEN
    RETURN OLD;
  END IF;
  RAISE integrity_constraint_violation USING MESSAGE = format('%s of a snapshot is refused', TG_OP);
END $$;
CREATE TRIGGER protect_rows BEFORE UPDATE OR DELETE ON inspection_snapshots
  FOR EACH ROW EXECUTE FUNCTION protect_snapshot();
CREATE TRIGGER protect_table BEFORE TRUNCATE ON inspection_snapshots
  FOR EACH STATEMENT EXECUTE FUNCTION protect_snapshot();

-- A final inspection takes its pdf_key once, and loses links to deleted users and drafts. It is
-- deleted only by the cascade from its property.
CREATE FUNCTION protect_final_inspection() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  links text[] := ARRAY['pdf_key', 'created_by', 'finalised_by', 'baseline_id', 'supersedes_id'];
BEGIN
  IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM properties WHERE id = OLD.property_id) THEN
    RETURN OLD;
  END IF;
  IF TG_OP = 'UPDATE'
    AND to_jsonb(NEW) - links = to_jsonb(OLD) - links
    AND (OLD.pdf_key IS NULL OR NEW.pdf_key = OLD.pdf_key)
    AND jsonb_strip_nulls(to_jsonb(NEW) - 'pdf_key') <@ to_jsonb(OLD)
  THEN
    RETURN NEW;
  END IF;
  RAISE integrity_constraint_violation
    USING MESSAGE = format('%s of final inspection %s is refused', TG_OP, OLD.id);
END $$;
CREATE TRIGGER protect_rows BEFORE UPDATE OR DELETE ON inspections
  FOR EACH ROW WHEN (OLD.status = 'final') EXECUTE FUNCTION protect_final_inspection();

-- author_id has no foreign key, because a correction copies photos whose author may be deleted.
CREATE FUNCTION clear_photo_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE inspection_photos SET author_id = NULL, author_name = NULL WHERE author_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER clear_photo_author AFTER DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION clear_photo_author();
CALL track_changes('scans', 'user_id');
