from sweepline.jobs import Job

JOBS: list[Job] = []
