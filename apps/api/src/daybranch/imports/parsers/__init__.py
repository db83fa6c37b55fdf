"""Pure functions from the bytes of a file to parsed items and warnings."""
