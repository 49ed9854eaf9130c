"""The deployment that deploy/ describes, on loopback ports. Nothing here depends on pytest."""
