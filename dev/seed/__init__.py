"""Sample buildings, members and history. Every name and address is invented."""
