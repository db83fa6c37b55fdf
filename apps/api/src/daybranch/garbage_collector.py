import gc

# Python's default of 700 spends a quarter of an export on collections.
ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    gc.set_threshold(ALLOCATION_THRESHOLD)
