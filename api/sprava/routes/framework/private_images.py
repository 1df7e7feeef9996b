from flask import Response, send_from_directory

from sprava.integrations.media_storage import MediaDirectory, get_directory_path


def send_private_image(file_name: str) -> Response:
    """Serve an image whose reader the view has authorized. A cached copy must be revalidated."""
    response = send_from_directory(get_directory_path(MediaDirectory.PRIVATE), file_name)
    response.headers["Cache-Control"] = "private, no-cache"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
