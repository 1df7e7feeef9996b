from pydantic import BaseModel

from sprava.schemas.errors import ErrorResponse

# Added to the OpenAPI components, from which the app's socket types are generated.
SOCKET_PAYLOAD_SCHEMAS: tuple[type[BaseModel], ...] = (ErrorResponse,)
