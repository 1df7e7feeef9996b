"""The request handling that all routes share."""
