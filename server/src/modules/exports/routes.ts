import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox'
import type { FastifyReply } from 'fastify'
import { requireFound } from '@/http/apiError'
import { BinaryResponse } from '@/modules/files/sendFile'
import { generateAccountEntries, generatePropertyEntries } from './archiveEntries'
import { ITEM_COLUMNS, SERVICE_RECORD_COLUMNS } from './columns'
import { formatCsv } from './csv'
import {
  listExportedProperties,
  listItemRows,
  listServiceRecordRows,
  summariseExport,
  type PropertyRow,
} from './repository'
import { ExportQuery, ExportSummary } from './schemas'
import { createZipStream } from './zipStream'

const CSV_MIME = 'text/csv; charset=utf-8'
const DOWNLOAD_SCHEMA = { querystring: ExportQuery, response: { 200: BinaryResponse } }

function setDownloadHeaders(reply: FastifyReply, mime: string, fileName: string): void {
  reply
    .type(mime)
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .header('cache-control', 'no-store')
}

export const exportRoutes: FastifyPluginAsyncTypebox = async (app) => {
  /** Every role can export what it can read. A non-member gets 404. */
  async function authoriseExport(
    userId: string,
    { property_id }: ExportQuery,
  ): Promise<PropertyRow[]> {
    const properties = await listExportedProperties(app.dependencies.database, userId, property_id)
    if (property_id) requireFound(properties[0], 'property', property_id)
    return properties
  }

  async function listPropertyIds(userId: string, query: ExportQuery): Promise<string[]> {
    return (await authoriseExport(userId, query)).map(({ id }) => id)
  }

  app.get(
    '/exports/summary',
    {
      schema: {
        operationId: 'getExportSummary',
        querystring: ExportQuery,
        response: { 200: ExportSummary },
      },
    },
    async ({ user, query }) => {
      const propertyIds = await listPropertyIds(user.id, query)
      return summariseExport(
        app.dependencies.database,
        propertyIds,
        query.property_id ? null : user.id,
      )
    },
  )

  app.get(
    '/exports/items',
    { schema: { operationId: 'exportItems', ...DOWNLOAD_SCHEMA } },
    async ({ user, query }, reply) => {
      const rows = await listItemRows(
        app.dependencies.database,
        await listPropertyIds(user.id, query),
      )
      setDownloadHeaders(reply, CSV_MIME, 'Items.csv')
      return formatCsv(ITEM_COLUMNS, rows)
    },
  )

  app.get(
    '/exports/service-history',
    { schema: { operationId: 'exportServiceHistory', ...DOWNLOAD_SCHEMA } },
    async ({ user, query }, reply) => {
      const rows = await listServiceRecordRows(
        app.dependencies.database,
        await listPropertyIds(user.id, query),
      )
      setDownloadHeaders(reply, CSV_MIME, 'Service history.csv')
      return formatCsv(SERVICE_RECORD_COLUMNS, rows)
    },
  )

  app.get(
    '/exports/archive',
    // Fastify answers HEAD by draining the stream, which would build the whole archive.
    { exposeHeadRoute: false, schema: { operationId: 'exportArchive', ...DOWNLOAD_SCHEMA } },
    async ({ user, query }, reply) => {
      const { database, storage, clock } = app.dependencies
      const properties = await authoriseExport(user.id, query)
      const property = properties.find(({ id }) => id === query.property_id)
      const entries = property
        ? generatePropertyEntries(database, user, property)
        : generateAccountEntries(database, user, properties)
      setDownloadHeaders(reply, 'application/zip', 'Lintel.zip')
      return createZipStream(entries, storage, clock.now())
    },
  )
}
