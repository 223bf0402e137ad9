"""Typesetting of a report. Nothing in this package reads the database or the media storage."""
