from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.response_fields import MediaUrl

FormFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class MediaUploadForm(RequestSchema):
    """`file` is an image of at most 10 MB.

    The limit in megapixels is 50 for JPEG, PNG and GIF, 25 for HEIC, and 16 for WebP and AVIF.
    """

    file: FormFile


class MediaResponse(ResponseSchema):
    """For a thumbnail, replace the `.jpg` of `url` with `.small.webp` or `.medium.webp`."""

    url: MediaUrl
