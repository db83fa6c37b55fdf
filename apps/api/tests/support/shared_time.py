START = "2026-01-12T09:00:00.000Z"
END = "2026-01-12T10:00:00.000Z"
EARLIER_END = "2026-01-12T09:30:00.000Z"
LATER_END = "2026-01-12T12:00:00.000Z"
PAST_HOUR = {"start": START, "end": END}


async def list_shared_ends(account):
    return [row["end"] for row in (await account.pull_rows("sharedTimeEntries")).values()]
