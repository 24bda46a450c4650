"""Development tooling: the launcher, seed data and every fake. No release contains it."""
