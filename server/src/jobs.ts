import type { CancelTimer } from './clock';
import type { Context } from './context';

export interface Job {
  intervalMs: number;
  /** Reads what is due from the database, so that a restart neither loses nor repeats work. */
  run(context: Context): void;
}

/** Runs each job now and then at its interval. Returns a function that stops them. */
export function startJobs(context: Context, jobs: Job[]): () => void {
  const timers = new Map<Job, CancelTimer>();

  function runJob(job: Job): void {
    try {
      job.run(context);
    } catch (error) {
      context.logger.error({ err: error, job: job.run.name }, 'Job failed');
    }
    timers.set(
      job,
      context.clock.setTimer(job.intervalMs, () => runJob(job)),
    );
  }

  jobs.forEach(runJob);
  return () => timers.forEach(cancelTimer => cancelTimer());
}
