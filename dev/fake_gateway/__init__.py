"""A simulated receiver and camera behind a client of the real gateway API."""
