import { applyMigrations } from '@/database/migrations'
import { createDatabase, dropDatabase, getDatabaseUrl } from './databases'

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateName = await createDatabase()
  await applyMigrations(getDatabaseUrl(templateName), 'migrations')
  project.provide('templateName', templateName)
  return () => dropDatabase(templateName)
}
