-- Up Migration
-- pg_database_owner has no access to the job queue, so owner transactions enqueue through this function.
CREATE FUNCTION keyfolk.enqueue_job(task_name text, payload json) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
  SELECT graphile_worker.add_job(task_name, payload);
$$;
REVOKE EXECUTE ON FUNCTION keyfolk.enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION keyfolk.enqueue_job TO pg_database_owner;
