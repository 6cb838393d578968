import type { FastifyBaseLogger } from 'fastify'
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker'
import type { Dependencies } from '@/dependencies'
import { dailyJobs } from './dailyJobs'

const BACKFILL_PERIOD_MS = 24 * 60 * 60 * 1000

export function createTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = { send_mail: (mail) => dependencies.mailer.send(mail) }
  for (const [name, job] of Object.entries(dailyJobs)) taskList[name] = () => job.run(dependencies)
  return taskList
}

export async function startJobRunner(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
): Promise<Runner> {
  const runner = await run({
    pgPool: dependencies.database.$client,
    concurrency: 2,
    noHandleSignals: true,
    // The library's messages quote errors, which can hold an email address.
    logger: new Logger(() => () => undefined),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(
      Object.entries(dailyJobs).map(([task, { hour }]) => ({
        task,
        match: `0 ${hour} * * *`,
        options: { backfillPeriod: BACKFILL_PERIOD_MS },
      })),
    ),
  })
  runner.events.on('job:error', ({ job }) => {
    log.error({ task: job.task_identifier, jobId: job.id, attempt: job.attempts }, 'Job failed')
  })
  return runner
}
