"""The tables that devices never pull."""
