import { replaceEqualDeep } from '@tanstack/react-query'
import { useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'
import { observeQuery } from '@/database/observeQuery'
import type { DatabaseReader } from '@/database/reader'
import type { RecordOf, TableName } from '@/database/records'
import { useAccount } from './context'

/**
 * The result of `query(database, ...args)`, kept current, or undefined until it first loads. While
 * `args` change it keeps the previous result. Unchanged parts keep their identity, so memoised rows
 * do not render again. `query` must be a module-level function that returns plain data.
 * A screen that is not focused keeps its result, and catches up when it regains the focus.
 */
export function useLiveQuery<Args extends unknown[], Result>(
  query: (database: DatabaseReader, ...args: Args) => Promise<Result>,
  ...args: Args
): Result | undefined {
  const { database } = useAccount()
  const navigation = useNavigation()
  const [result, setResult] = useState<Result>()
  const [stableArgs, setStableArgs] = useState(args)
  if (replaceEqualDeep(stableArgs, args) !== stableArgs) setStableArgs(args)

  useEffect(() => {
    const observation = observeQuery(database, (reader) => query(reader, ...stableArgs), {
      onResult: (nextResult) => setResult((previous) => replaceEqualDeep(previous, nextResult)),
      // Throwing from a state updater reaches the error boundary, which offers a retry.
      onError: (error) =>
        setResult(() => {
          throw error
        }),
      isPaused: () => !navigation.isFocused(),
    })
    const removeFocusListener = navigation.addListener('focus', observation.refresh)
    return () => {
      removeFocusListener()
      observation.stop()
    }
  }, [database, navigation, query, stableArgs])
  return result
}

function findRecord<Name extends TableName>(
  database: DatabaseReader,
  table: Name,
  id: string,
): Promise<RecordOf<Name> | null> {
  return database.find(table, id)
}

/** Undefined while loading, and null when the record does not exist. */
export function useRecord<Name extends TableName>(
  table: Name,
  id: string | null | undefined,
): RecordOf<Name> | null | undefined {
  return useLiveQuery(findRecord<Name>, table, id ?? '')
}
