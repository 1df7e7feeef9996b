"""Size and rate limits of incoming data."""

MAX_BODY_BYTES = 128 * 1024
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_MULTIPART_BODY_BYTES = MAX_IMAGE_BYTES + MAX_BODY_BYTES
MAX_SOCKET_BYTES_PER_MINUTE = 4 * 1024 * 1024

# Each rate applies per user and operation.
LISTING_RATE_LIMIT = "200/hour"
# Offers, applications and booking requests.
PROPOSAL_RATE_LIMIT = "300/hour"
CONVERSATION_RATE_LIMIT = "600/hour"
MESSAGE_RATE_LIMIT = "300/minute"
UPLOAD_RATE_LIMIT = "600/hour"
REPORT_RATE_LIMIT = "100/hour"
