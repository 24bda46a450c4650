"""Connects a fire alarm receiver and its camera to the Bongsu server."""
