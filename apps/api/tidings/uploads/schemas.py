from apiflask.fields import UploadFile

from tidings.core.schemas import RequestSchema, ResponseSchema


class UploadInput(RequestSchema):
    file: UploadFile


class UploadedImage(ResponseSchema):
    url: str
    width: int
    height: int
