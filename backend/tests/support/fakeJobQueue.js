/** Holds jobs until the test runs them. */
export function createFakeJobQueue() {
  const pendingJobs = [];
  return {
    async enqueue(job, data = {}) {
      pendingJobs.push({ job, data: JSON.parse(JSON.stringify(data)) });
    },
    async runPendingJobs(dependencies) {
      while (pendingJobs.length > 0) {
        const { job, data } = pendingJobs.shift();
        await job.run(dependencies, data);
      }
    },
    clear() {
      pendingJobs.length = 0;
    },
    async stop() {},
  };
}
