/** Runs each feature's jobs on their timers. Runs of one job never overlap, and a failed one is tried again next time. */
export const createJobs = (services) => {
  const states = new Map(
    services.registry.jobs.map((job) => [job.name, { job, last: Promise.resolve(), next: null }]),
  );
  let timers = null;

  // Whoever asks during a run shares the next one, which sees what they wrote.
  const enqueue = (state) => {
    state.next ??= state.last.then(() => {
      state.next = null;
      return services.signal.aborted ? undefined : state.job.run(services);
    });
    const run = state.next;
    state.last = run.catch(() => {});
    return run;
  };

  const runLogged = (state) => {
    if (state.next) return;
    enqueue(state).catch((err) => services.log.error({ err, job: state.job.name }, 'A job failed'));
  };

  return {
    start() {
      timers ??= [...states.values()].map((state) => {
        runLogged(state);
        return setInterval(runLogged, state.job.everyMs, state);
      });
    },

    /** Runs a job ahead of its timer, if jobs are on in this process. */
    wake(name) {
      if (timers) runLogged(states.get(name));
    },

    /** Runs the named job, or all of them, to the end. */
    async run(name) {
      for (const state of name ? [states.get(name)] : states.values()) await enqueue(state);
    },

    async stop() {
      timers?.forEach(clearInterval);
      timers = null;
      await Promise.all([...states.values()].map(({ last }) => last));
    },
  };
};
