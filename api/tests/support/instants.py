def convert_to_milliseconds(instant):
    """Return the datetime `instant` in the API's format, epoch milliseconds."""
    return round(instant.timestamp() * 1000)
