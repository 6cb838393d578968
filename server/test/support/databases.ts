import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { readDatabaseUrl } from '@/configuration'

export function getDatabaseUrl(name) {
  const url = new URL(readDatabaseUrl(process.env))
  url.pathname = `/${name}`
  return url.href
}

async function executeMaintenanceStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'))
  await client.connect()
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

export async function createDatabase(templateName = 'template0') {
  const name = `lintel_test_${randomUUID().replaceAll('-', '')}`
  await executeMaintenanceStatement(`create database ${name} template ${templateName}`)
  return name
}

export function dropDatabase(name) {
  return executeMaintenanceStatement(`drop database ${name} with (force)`)
}
