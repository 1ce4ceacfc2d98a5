from fairlead.core.scheduling import Task

NIGHTLY_TASKS: list[Task] = []
