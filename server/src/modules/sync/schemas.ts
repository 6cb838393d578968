import Type, { type Static } from 'typebox'
import { defineComponent, Id } from '@/http/schemas'

const Cursors = Type.Record(Id, Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER }))

export const PullRequest = Type.Object({
  cursors: Cursors,
  epoch: Type.Optional(Id),
})
export type PullRequest = Static<typeof PullRequest>

export const PullResponse = defineComponent(
  'PullResponse',
  Type.Object({
    changes: Type.Array(
      Type.Object({
        table: Type.String(),
        id: Type.String(),
        record: Type.Unknown({ description: "The table's record, or null after a delete" }),
      }),
    ),
    cursors: Cursors,
    has_more: Type.Boolean(),
    epoch: Id,
  }),
)
export type PullResponse = Static<typeof PullResponse>
