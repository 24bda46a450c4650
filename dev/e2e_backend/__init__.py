"""The stack that the Playwright tests run against. e2e/support starts it."""
