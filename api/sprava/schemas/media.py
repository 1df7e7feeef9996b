from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from sprava.schemas.base import RequestSchema, ResponseSchema
from sprava.schemas.response_fields import MediaUrl

FormFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class MediaUploadForm(RequestSchema):
    """`file` is a JPEG, PNG, WebP, GIF, AVIF or HEIC image of at most 10 MB and 50 megapixels."""

    file: FormFile


class MediaResponse(ResponseSchema):
    """For a thumbnail, replace the `.jpg` of `url` with `.small.webp` or `.medium.webp`."""

    url: MediaUrl
