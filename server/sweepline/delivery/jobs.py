from datetime import timedelta

from sweepline.delivery.dispatcher import dispatch_deliveries
from sweepline.jobs import Job

JOBS = [Job(dispatch_deliveries, timedelta(milliseconds=500))]
