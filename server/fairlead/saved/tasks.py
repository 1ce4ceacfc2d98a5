from fairlead.core.scheduling import Task

FREQUENT_TASKS: list[Task] = []
