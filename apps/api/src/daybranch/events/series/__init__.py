"""Merges concurrent changes to a repeating event.

`change.plan_series_change` is the entry point. docs/repeating-events.md defines the terms (root,
base, period, concurrent row, alias) and the columns in a worked example.
"""
