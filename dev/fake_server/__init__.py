"""An in-memory stand-in for the server's core routes and socket events. It needs no database."""
