"""Links that open a report or a gallery without a login."""
